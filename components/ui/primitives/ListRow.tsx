import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { createStyles, type Tone } from '@/constants/theme';

import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Decoration, SplitRow } from './largeText';
import { Divider, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Rendered outside the row's own touch area, so it may be a control. Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** With less room than this, `trailing` wraps onto its own line. */
const MIN_CONTENT_WIDTH = 140;

const ROW_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  flexShrink: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  minHeight: sizes.touchTarget,
  paddingVertical: spacing.md,
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const contentStyle = [
    ROW_CONTENT_STYLE,
    { flexBasis: MIN_CONTENT_WIDTH * useWindowDimensions().fontScale },
  ];
  const content = (
    <>
      <Decoration>{icon ? <IconTile icon={icon} tone={tone} /> : leading}</Decoration>
      <Stack fill>
        <SplitRow
          trailing={
            value ? (
              <Text variant="bodyStrong" align="right">
                {value}
              </Text>
            ) : null
          }
        >
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </SplitRow>
      </Stack>
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

interface CheckboxRowProps {
  isChecked: boolean;
  children: ReactNode;
  onPress: () => void;
}

export function CheckboxRow({ isChecked, children, onPress }: CheckboxRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={ROW_CONTENT_STYLE}>
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'primary' : 'muted'}
      />
      {children}
    </Touchable>
  );
}

/** A card of rows, with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  group: { paddingVertical: 2 },
}));
