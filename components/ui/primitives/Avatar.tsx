import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Array.from splits by code point, so a surrogate pair stays intact.
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="bodyStrong"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: theme.tones.primary.fill,
  },
}));
