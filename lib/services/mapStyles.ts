import { radii } from '@/constants/layout';
import { createStyles, type Theme, type Tone } from '@/constants/theme';

export const MARKER_SIZES = { normal: 26, selected: 36 };

export function getToneColor(theme: Theme, tone: Tone = 'primary'): string {
  return theme.tones[tone].text;
}

export const useMapStyles = createStyles((theme) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.mutedFill,
  },
}));
