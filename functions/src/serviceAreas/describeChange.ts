interface Activatable {
  active: boolean;
}

/** The audit summary for saving a service area or car park. `previous` is null when it is new. */
export function describeChange(subject: string, previous: Activatable | null, next: Activatable): string {
  if (!previous) return `Added ${subject}`;
  if (previous.active === next.active) return `Edited ${subject}`;
  return `${next.active ? 'Opened' : 'Closed'} ${subject}`;
}
