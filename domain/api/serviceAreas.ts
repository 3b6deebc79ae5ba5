import type { OperationTable } from './operation';

export const serviceAreaOperations = {} satisfies OperationTable;
