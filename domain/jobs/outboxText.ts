import partition from 'lodash/partition';

import { formatCount, formatLitres } from '../format';
import { FAILURE_LABELS } from '../orders/status';
import { isPending, isPhotoUpload, type OutboxEntry } from './outboxEntry';

export function describeAction(action: OutboxEntry['action']): string {
  switch (action.type) {
    case 'start':
      return 'Started';
    case 'arrive':
      return 'Arrived';
    case 'complete':
      return `Pumped ${formatLitres(action.deliveredLitres)}, meter ${action.meterReading}`;
    case 'fail':
      return `${FAILURE_LABELS[action.failureType]}: ${action.reason}`;
    case 'cancel':
      return `Cancelled: ${action.reason}`;
    case 'photo':
      return 'Fuel cap photo';
  }
}

/** "3 actions and 1 photo", or null if `entries` is empty. */
function formatEntryCount(entries: OutboxEntry[]): string | null {
  const [photos, actions] = partition(entries, isPhotoUpload);
  const counts = [];
  if (actions.length > 0) counts.push(formatCount(actions.length, 'action'));
  if (photos.length > 0) counts.push(formatCount(photos.length, 'photo'));
  return counts.join(' and ') || null;
}

export function describePendingEntries(entries: OutboxEntry[]): string | null {
  const count = formatEntryCount(entries.filter(isPending));
  return count && `${count} waiting to send`;
}

export function getSignOutWarning(entries: OutboxEntry[]): string | null {
  const count = formatEntryCount(entries.filter((entry) => isPending(entry) || entry.state === 'refused'));
  return (
    count &&
    `You have ${count} still to send. Nothing is lost, but nothing is sent until you sign in on this phone again.`
  );
}
