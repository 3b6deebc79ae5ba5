import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { SplitRow, useIsLargeText } from './largeText';
import { Divider, Row } from './Stack';
import { Text, type ContentColor } from './Text';

export interface LedgerEntry {
  label: string;
  value: string;
  detail?: string;
  color?: ContentColor;
}

export function LedgerRow({ label, value, detail, color }: LedgerEntry): ReactElement {
  const valueAlignment = useIsLargeText() ? 'left' : 'right';
  return (
    <View accessible>
      <SplitRow
        align="flex-start"
        maxTrailingWidth="56%"
        trailing={
          <Text variant="smallStrong" color={color} align={valueAlignment}>
            {value}
          </Text>
        }
      >
        <Text variant="small" color="muted">
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </SplitRow>
    </View>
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
