import { NO_INPUT, NO_RESULT, type OperationTable } from './operation';

export const settingsOperations = {
  /** The app's reachability probe. */
  ping: { access: 'anyone', input: NO_INPUT, result: NO_RESULT },
} satisfies OperationTable;
