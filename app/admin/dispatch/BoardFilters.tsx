import type { ReactElement } from 'react';

import { Row, Select, Stack } from '@/components/ui/primitives';
import { createStyles } from '@/constants/theme';
import type { WindowRange } from '@/domain/dispatch/board';
import type { BoardFilter } from '@/hooks/useDispatch';

const STATUS_OPTIONS = [
  { value: 'open', label: 'All open' },
  { value: 'unassigned', label: 'Unassigned' },
];

interface BoardFiltersProps {
  filter: BoardFilter;
  ranges: WindowRange[];
  onRangeChange: (rangeId: string) => void;
  onUnassignedOnlyChange: (isUnassignedOnly: boolean) => void;
}

export function BoardFilters({
  filter,
  ranges,
  onRangeChange,
  onUnassignedOnlyChange,
}: BoardFiltersProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" wrap>
      <Stack style={styles.range}>
        <Select
          label="When"
          isSearchable={false}
          options={ranges.map(({ id, label }) => ({ value: id, label }))}
          value={filter.range.id}
          onChange={onRangeChange}
        />
      </Stack>
      <Stack style={styles.status}>
        <Select
          label="Show"
          isSearchable={false}
          options={STATUS_OPTIONS}
          value={filter.isUnassignedOnly ? 'unassigned' : 'open'}
          onChange={(value) => onUnassignedOnlyChange(value === 'unassigned')}
        />
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  range: { flexGrow: 3, flexBasis: 200 },
  status: { flexGrow: 1, flexBasis: 136 },
}));
