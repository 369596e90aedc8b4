import { MINUTES_PER_HALF_DAY, MINUTES_PER_HOUR } from '@/domain/timeOfDay';

import { t } from './translate';

type ClockFace = { hour: string; minute: string; period: 'am' | 'pm' };

export function getClockFace(minuteOfDay: number, uses24HourClock: boolean): ClockFace {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return {
    hour: uses24HourClock ? String(hour).padStart(2, '0') : String(hour % 12 || 12),
    minute: String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0'),
    period: minuteOfDay < MINUTES_PER_HALF_DAY ? 'am' : 'pm',
  };
}

/** "18:00" or "6:00 PM". */
export function formatTimeOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  const { hour, minute, period } = getClockFace(minuteOfDay, uses24HourClock);
  return uses24HourClock
    ? `${hour}:${minute}`
    : t('plan.clock.time12', { hour, minute, period: t(`plan.clock.${period}`) });
}
