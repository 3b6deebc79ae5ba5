import type { Budget } from './problem';

/** Returns the fraction of the budget used after `iterationCount` iterations. */
export type ProgressMeter = (iterationCount: number) => number;

export function startBudget({ iterations = Infinity, milliseconds = Infinity }: Budget): ProgressMeter {
  const startTime = performance.now();
  return (iterationCount) =>
    Math.max(iterationCount / iterations, (performance.now() - startTime) / milliseconds);
}
