import type { OperationTable } from './operation';

export const settingsOperations = {} satisfies OperationTable;
