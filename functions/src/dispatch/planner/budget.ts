import type { Budget } from './problem';

/** Returns the fraction of the budget used after `iterationCount` iterations. */
export type ProgressMeter = (iterationCount: number) => number;

export function startBudget(budget: Budget): ProgressMeter {
  if ('iterations' in budget) return (iterationCount) => iterationCount / budget.iterations;
  const startTime = performance.now();
  return () => (performance.now() - startTime) / budget.milliseconds;
}
