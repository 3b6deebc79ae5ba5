import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Row, Text } from '../primitives';

interface NumberPlateProps {
  plate: string;
  size?: 'small' | 'large';
}

/** A longer plate needs smaller type to fit a 320 pt screen. */
const STANDARD_PLATE_LENGTH = 6;

export function NumberPlate({ plate, size = 'small' }: NumberPlateProps): ReactElement {
  const styles = useStyles();
  if (size === 'small') {
    return (
      <Row>
        <View style={styles.smallFrame}>
          <Text variant="captionStrong" style={styles.smallText}>
            {plate}
          </Text>
        </View>
      </Row>
    );
  }
  return (
    <View style={styles.largeFrame}>
      <Text
        variant="display"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={plate.length <= STANDARD_PLATE_LENGTH && styles.largeText}
      >
        {plate}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  smallFrame: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  smallText: { letterSpacing: 1 },
  largeFrame: {
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  largeText: { fontSize: 48, lineHeight: 60, letterSpacing: 4 },
}));
