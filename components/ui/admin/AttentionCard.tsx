import type { ReactElement, ReactNode } from 'react';

import {
  Card,
  Decoration,
  Icon,
  IconTile,
  Row,
  Stack,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui/primitives';
import { createStyles, type Tone } from '@/constants/theme';
import type { AttentionItem, AttentionKind } from '@/domain/model/admin';

import { formatDeviceDateTime } from './formatDeviceDateTime';

/** `error`: a delivery or payment is failing. `warning`: someone awaits a decision. `info`: review only. */
const APPEARANCES: Record<AttentionKind, { label: string; icon: IconName; tone: Tone }> = {
  feed: { label: 'Price feed', icon: 'pulse-outline', tone: 'error' },
  overdue: { label: 'Overdue', icon: 'alarm-outline', tone: 'error' },
  unplannable: { label: 'Can’t be planned', icon: 'git-branch-outline', tone: 'error' },
  unacknowledged: { label: 'Not on the driver’s phone', icon: 'phone-portrait-outline', tone: 'error' },
  owing: { label: 'Owing', icon: 'card-outline', tone: 'error' },
  refundFailed: { label: 'Refund declined', icon: 'arrow-undo-outline', tone: 'error' },
  conflict: { label: 'Conflicting delivery', icon: 'git-compare-outline', tone: 'warning' },
  excessLitres: { label: 'Extra litres', icon: 'speedometer-outline', tone: 'warning' },
  problemReport: { label: 'Problem report', icon: 'chatbubble-ellipses-outline', tone: 'warning' },
  pendingCompany: { label: 'New workplace', icon: 'business-outline', tone: 'warning' },
  zeroLitres: { label: 'Zero litres', icon: 'water-outline', tone: 'info' },
  noPhoto: { label: 'No photo', icon: 'camera-outline', tone: 'info' },
  clockSkew: { label: 'Wrong phone time', icon: 'time-outline', tone: 'info' },
  storeRefund: { label: 'Store refund', icon: 'storefront-outline', tone: 'info' },
};

interface AttentionCardProps {
  item: AttentionItem;
  now: number;
  isSelected?: boolean;
  /** The buttons that resolve the item. */
  children: ReactNode;
  onOpen?: () => void;
}

export function AttentionCard({ item, now, isSelected, children, onOpen }: AttentionCardProps): ReactElement {
  const styles = useStyles();
  const { label, icon, tone } = APPEARANCES[item.kind];
  const summary = (
    <Row align="flex-start">
      <Decoration>
        <IconTile icon={icon} tone={tone} />
      </Decoration>
      <Stack gap="none" fill>
        <Text variant="label" color={tone}>
          {label}
        </Text>
        <Text variant="bodyStrong">{item.title}</Text>
        <Text variant="small">{item.detail}</Text>
        <Text variant="caption" color="muted">
          {formatDeviceDateTime(item.createdAt, now)}
        </Text>
      </Stack>
      {onOpen && <Icon name="chevron-forward" size={18} color="muted" />}
    </Row>
  );
  return (
    <Card accessibilityLabel={`${label}: ${item.title}`} style={isSelected && styles.selected}>
      {onOpen ? <Touchable onPress={onOpen}>{summary}</Touchable> : summary}
      <Row gap="sm" wrap>
        {children}
      </Row>
    </Card>
  );
}

// Card's own selected state is tinted, which would hide the tinted buttons on it.
const useStyles = createStyles((theme) => ({
  selected: { borderColor: theme.colors.primary, boxShadow: `0 0 0 1px ${theme.colors.primary}` },
}));
