import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { radii } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

export function FuelCapPhoto({ jpegBase64 }: { jpegBase64: string }): ReactElement {
  const styles = useStyles();
  return (
    <Image
      accessible
      accessibilityLabel="Photo of the fuel cap after the fill"
      source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
      contentFit="contain"
      style={styles.photo}
    />
  );
}

const useStyles = createStyles((theme) => ({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    backgroundColor: theme.colors.mutedFill,
  },
}));
