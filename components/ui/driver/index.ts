export { CarIdentity } from './CarIdentity';
export { GradeTotals } from './GradeTotals';
export { JobLocation } from './JobLocation';
export { JobRow } from './JobRow';
export { JobStatusBadge } from './JobStatusBadge';
export { OutboxEntryRow } from './OutboxEntryRow';
export { PhotoField } from './PhotoField';
export { StopCard } from './StopCard';
