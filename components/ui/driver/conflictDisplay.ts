import type { Tone } from '@/constants/theme';
import type { Conflict } from '@/domain/model/job';

interface ConflictDisplay {
  label: string;
  tone: Tone;
  explanation: string;
}

export const CONFLICT_DISPLAY: Record<Conflict['status'], ConflictDisplay> = {
  open: {
    label: 'Sent for review',
    tone: 'warning',
    explanation: 'Dispatch has your litres and decides what the customer pays.',
  },
  accepted: {
    label: 'Fill accepted',
    tone: 'success',
    explanation: 'Dispatch accepted your litres, so the order counts as delivered.',
  },
  charged: {
    label: 'Fuel charged',
    tone: 'success',
    explanation: 'Dispatch billed the customer for your litres.',
  },
  writtenOff: {
    label: 'Written off',
    tone: 'neutral',
    explanation: 'Dispatch wrote off your litres, so the customer doesn’t pay for them.',
  },
};
