import { getNextStep } from '@/domain/jobs/nextStep';
import { findNextJob, listStops } from '@/domain/jobs/stops';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { buildDriverJob, buildWindow, WINDOW_START } from '@/test/support/jobBuilders';

const NEXT_WINDOW = buildWindow(WINDOW_START + 2 * HOUR_MS);
const TOMORROW_WINDOW = buildWindow(WINDOW_START + DAY_MS);
const OTHER_CAR_PARK = { carParkId: 'car-park-2', carPark: { name: 'Barangaroo Parking' } };

const listJobIds = (jobs) => listStops(jobs).map((stop) => stop.jobs.map(({ id }) => id));
const listRequests = (step) => step.requests.map(({ job, action }) => `${action.type} ${job.id}`);

describe('listStops', () => {
  test('unplanned jobs are ordered by window, then car park', () => {
    const jobs = [
      buildDriverJob({ id: 'later', ...NEXT_WINDOW }),
      buildDriverJob({ id: 'kent' }),
      buildDriverJob({ id: 'barangaroo', ...OTHER_CAR_PARK }),
    ];
    expect(listJobIds(jobs)).toEqual([['barangaroo'], ['kent'], ['later']]);
  });

  test('the stop that the driver has started comes first', () => {
    const jobs = [
      buildDriverJob({ id: 'waiting' }),
      buildDriverJob({ id: 'started', status: 'en_route', ...NEXT_WINDOW }),
    ];
    expect(listJobIds(jobs)).toEqual([['started'], ['waiting']]);
  });

  test('levels and bays sort as numbers, however they were typed', () => {
    const jobs = [
      buildDriverJob({ id: 'third', level: 'B10', bay: '1' }),
      buildDriverJob({ id: 'second', level: 'b2', bay: '10' }),
      buildDriverJob({ id: 'first', level: 'Level B2', bay: 'Bay 9' }),
    ];
    expect(listJobIds(jobs)).toEqual([['first', 'second', 'third']]);
  });

  test('a planned day is in route order, above tomorrow’s unplanned jobs', () => {
    const jobs = [
      buildDriverJob({ id: 'tomorrow', ...TOMORROW_WINDOW }),
      buildDriverJob({ id: 'second', routeIndex: 1, ...OTHER_CAR_PARK }),
      buildDriverJob({ id: 'first', routeIndex: 0, ...NEXT_WINDOW }),
    ];
    expect(listJobIds(jobs)).toEqual([['first'], ['second'], ['tomorrow']]);
  });

  test('an unplanned job is not listed below a later window’s planned job', () => {
    const jobs = [
      buildDriverJob({ id: 'planned', routeIndex: 0, ...NEXT_WINDOW }),
      buildDriverJob({ id: 'urgent' }),
    ];
    expect(listJobIds(jobs)).toEqual([['urgent'], ['planned']]);
  });
});

describe('findNextJob', () => {
  const finishedJob = buildDriverJob({ id: 'finished' });
  const jobElsewhere = buildDriverJob({ id: 'elsewhere', ...OTHER_CAR_PARK });

  test('prefers the same car park', () => {
    const jobs = [finishedJob, jobElsewhere, buildDriverJob({ id: 'nearby' })];
    expect(findNextJob(jobs, finishedJob, WINDOW_START).id).toBe('nearby');
  });

  test('does not continue into tomorrow', () => {
    expect(findNextJob([buildDriverJob(TOMORROW_WINDOW)], finishedJob, WINDOW_START)).toBeUndefined();
  });

  test.each([-DAY_MS, DAY_MS])('continues through the day with a clock error of %d ms', (clockErrorMs) => {
    expect(findNextJob([jobElsewhere], finishedJob, WINDOW_START + clockErrorMs).id).toBe('elsewhere');
  });
});

describe('getNextStep', () => {
  test('Start covers only the same window and car park', () => {
    const jobs = [
      buildDriverJob({ id: 'a' }),
      buildDriverJob({ id: 'b' }),
      buildDriverJob({ id: 'c', ...NEXT_WINDOW }),
      buildDriverJob({ id: 'd', ...OTHER_CAR_PARK }),
    ];
    expect(listRequests(getNextStep(jobs, jobs[0], false))).toEqual(['start a', 'start b']);
  });

  test('Arrived first starts a job that was assigned on the way', () => {
    const jobs = [buildDriverJob({ id: 'a', status: 'en_route' }), buildDriverJob({ id: 'b' })];
    expect(listRequests(getNextStep(jobs, jobs[0], false))).toEqual(['arrive a', 'start b', 'arrive b']);
  });

  test('a driver already in the car park goes straight to Complete', () => {
    const job = buildDriverJob({ id: 'a' });
    const step = getNextStep([job], job, true);
    expect(step.type).toBe('complete');
    expect(listRequests(step)).toEqual(['start a', 'arrive a']);
  });
});
