import { setTimeout } from 'node:timers/promises';
import type { Services } from '@/functions/src/core/services';
import { runSchedule, SCHEDULES } from '@/functions/src/schedules';

/** Shorter than in production, so that mail is in the inbox by the time a developer looks. */
const MAIL_INTERVAL_MS = 3000;

/** Runs each schedule now and then at its interval, because the Functions emulator fires none. Never resolves. */
export function runSchedules(services: Services): Promise<never> {
  const schedules = { ...SCHEDULES, mail: { ...SCHEDULES.mail, intervalMs: MAIL_INTERVAL_MS } };
  return Promise.race(
    Object.values(schedules).map(async (schedule): Promise<never> => {
      while (true) {
        await runSchedule(services, schedule).catch((error: Error) => console.error(error.message));
        await setTimeout(schedule.intervalMs);
      }
    }),
  );
}
