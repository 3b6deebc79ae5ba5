import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { radii, sizes } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { OPEN_SETTINGS_ACTION } from '../openSettingsAction';
import { Banner, Button, Row, Stack } from '../primitives';

interface PhotoFieldProps {
  jpegBase64: string | null;
  isCapturing: boolean;
  isDenied: boolean;
  hasFailed: boolean;
  onTakePhoto: () => void;
}

export function PhotoField({
  jpegBase64,
  isCapturing,
  isDenied,
  hasFailed,
  onTakePhoto,
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {isDenied && (
        <Banner
          tone="warning"
          title="The camera is turned off"
          message="You can complete without a photo. The fill will be flagged for review."
          action={OPEN_SETTINGS_ACTION}
        />
      )}
      {hasFailed && (
        <Banner tone="error" message="The photo wasn’t saved. Try again, or carry on without one." />
      )}
      <Row>
        {jpegBase64 !== null && (
          <Image
            accessible
            accessibilityLabel="Fuel cap photo"
            source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
            cachePolicy="none"
            style={styles.thumbnail}
          />
        )}
        <Stack fill>
          <Button
            label={jpegBase64 === null ? 'Take fuel cap photo' : 'Retake photo'}
            icon="camera"
            variant={jpegBase64 === null ? 'secondary' : 'outline'}
            size="large"
            isLoading={isCapturing}
            onPress={onTakePhoto}
          />
        </Stack>
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  thumbnail: { width: sizes.largeControl, height: sizes.largeControl, borderRadius: radii.button },
}));
