import type { ReactElement, ReactNode } from 'react';

import { createStyles } from '@/constants/theme';

import { Card } from './Card';
import { Divider, Row, Stack } from './Stack';
import { Text, type ContentColor } from './Text';

export interface LedgerEntry {
  label: string;
  value: string;
  detail?: string;
  color?: ContentColor;
}

export function LedgerRow({ label, value, detail, color }: LedgerEntry): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible align="flex-start">
      <Stack gap="none" fill>
        <Text variant="small" color="muted">
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Text variant="smallStrong" color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

interface LedgerProps {
  title?: string;
  rows: readonly LedgerEntry[];
  total?: Pick<LedgerEntry, 'label' | 'value'>;
  note?: string;
  children?: ReactNode;
}

export function Ledger({ title, rows, total, note, children }: LedgerProps): ReactElement {
  return (
    <Card accessibilityLabel={title}>
      {title ? (
        <Text role="heading" variant="label" color="muted">
          {title}
        </Text>
      ) : null}
      {rows.map((row, index) => (
        <LedgerRow key={index} {...row} />
      ))}
      {total && (
        <>
          <Divider />
          <Row accessible justify="space-between" wrap>
            <Text variant="bodyStrong">{total.label}</Text>
            <Text variant="title">{total.value}</Text>
          </Row>
        </>
      )}
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const useStyles = createStyles(() => ({ value: { maxWidth: '56%' } }));
