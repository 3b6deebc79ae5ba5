import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/ui/primitives';
import { useShift } from '@/hooks/driver/useShift';
import { useOperationQuery } from '@/hooks/useOperation';

import { ActiveShift } from './ActiveShift';
import { StartShiftForm } from './StartShiftForm';

function StartShift(): ReactElement {
  // The form reads its initial values once, so it must not start from an earlier visit's suggestions.
  const query = useOperationQuery('getShiftSuggestions', {}, { gcTime: 0 });
  const suggestions = query.data ?? [];
  const [firstSuggestion] = suggestions;
  if (firstSuggestion)
    return <StartShiftForm suggestions={suggestions} initialSuggestion={firstSuggestion} />;
  return (
    <QueryScreen
      title="Start your shift"
      query={query}
      empty={{
        icon: 'map-outline',
        title: 'You don’t have a city yet',
        message: 'Ask an admin to add you to one, then start your shift here.',
      }}
    />
  );
}

export function ShiftScreen(): ReactElement {
  const shift = useShift();
  if (shift.data) return <ActiveShift shift={shift.data} />;
  if (shift.data === null) return <StartShift />;
  return <QueryScreen title="Your shift" query={shift} />;
}
