import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { finishAccountDeletions } from './accounts/deletion';
import { describeError } from './core/logger';
import type { Services } from './core/services';
import { reclaimRefundedPurchases } from './credits/storeRefunds';
import { planAllAreas } from './dispatch/planAllAreas';
import { sendQueuedMail } from './mail/mailQueue';
import { flagMissingPhotos, handleEndedWindows } from './orders/deadlines';
import { settlePendingAttempts } from './payments/settle';
import { pollFeed } from './prices/pollFeed';
import { foldDailyTotals } from './reports/dailyTotals';

interface Schedule {
  cron: string;
  /** The period of `cron`. */
  intervalMs: number;
  /** Each task is safe to repeat and to overlap with itself. */
  tasks: ((services: Services) => Promise<unknown>)[];
}

export const SCHEDULES = {
  mail: { cron: '* * * * *', intervalMs: MINUTE_MS, tasks: [sendQueuedMail] },
  sweep: {
    cron: '*/5 * * * *',
    intervalMs: 5 * MINUTE_MS,
    tasks: [
      settlePendingAttempts,
      handleEndedWindows,
      flagMissingPhotos,
      foldDailyTotals,
      finishAccountDeletions,
    ],
  },
  dispatch: { cron: '*/5 * * * *', intervalMs: 5 * MINUTE_MS, tasks: [planAllAreas] },
  feed: { cron: '*/30 * * * *', intervalMs: 30 * MINUTE_MS, tasks: [pollFeed] },
  storeRefunds: { cron: '0 3 * * *', intervalMs: DAY_MS, tasks: [reclaimRefundedPurchases] },
} satisfies Record<string, Schedule>;

export type ScheduleName = keyof typeof SCHEDULES;

/** Runs every task even if an earlier one fails, then rejects if any failed. */
export async function runSchedule(services: Services, schedule: Schedule): Promise<void> {
  const failedTaskNames: string[] = [];
  for (const task of schedule.tasks) {
    try {
      await task(services);
    } catch (error) {
      services.logger.error('Scheduled task failed', { task: task.name, ...describeError(error) });
      failedTaskNames.push(task.name);
    }
  }
  if (failedTaskNames.length > 0) throw new Error(`Scheduled tasks failed: ${failedTaskNames.join(', ')}`);
}
