function getDayPeriod(hour: number): string {
  return hour % 24 < 12 ? 'am' : 'pm';
}

/** "6 am" for `hour` 6, and "12 am" for 0 or 24. */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${getDayPeriod(hour)}`;
}

/** "2–4 pm", "10 am–12 pm", or "All day". */
export function formatHourRange(startHour: number, endHour: number): string {
  if (endHour - startHour === 24) return 'All day';
  const isWithinOnePeriod = Math.floor(startHour / 12) === Math.floor(endHour / 12);
  return `${isWithinOnePeriod ? startHour % 12 || 12 : formatHour(startHour)}–${formatHour(endHour)}`;
}
