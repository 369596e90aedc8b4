import fc from 'fast-check';

import { shiftDate } from '@/domain/localDate';

import { buildPlan } from './plans';

export const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  // Daylight saving starts at midnight, so that day has no 00:00.
  'America/Santiago',
  // Daylight saving shifts the clock by 30 minutes.
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const dayOffsetArbitrary = fc.integer({ min: 0, max: 40 });

/** Any weekdays, overrides, break and position in the block, on any date of 2027 and 2028. */
export const scheduleArbitrary = fc
  .record({
    todayOffset: fc.integer({ min: 0, max: 730 }),
    trainingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    currentIndex: fc.integer({ min: 0, max: 6 }),
    breakDayCount: fc.option(dayOffsetArbitrary),
    daysSinceTraining: fc.option(fc.integer({ min: 0, max: 3 })),
    overrides: fc.uniqueArray(fc.tuple(dayOffsetArbitrary, fc.constantFrom('skip', 'train')), {
      selector: ([offset]) => offset,
    }),
  })
  .map(({ todayOffset, breakDayCount, daysSinceTraining, overrides, ...settings }) => {
    const today = shiftDate('2027-01-01', todayOffset);
    const resumeDate = breakDayCount === null ? null : shiftDate(today, breakDayCount);
    const plan = buildPlan({
      settings: { ...settings, resumeDate },
      lastCompletedDate: daysSinceTraining === null ? null : shiftDate(today, -daysSinceTraining),
      overrides: overrides.map(([offset, kind]) => ({
        date: shiftDate(today, offset),
        kind,
        pairedDate: null,
      })),
    });
    return { plan, today };
  });
