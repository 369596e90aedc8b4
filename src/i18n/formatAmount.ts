import type { Unit } from '@/domain/activity';

import { t } from './translate';

/** "12 reps" or "42 s". */
export function formatAmount(count: number, unit: Unit): string {
  return t(`common.amount.${unit}`, { count });
}

/** "12 reps" or "42 seconds", for screen readers and full sentences. */
export function formatSpokenAmount(count: number, unit: Unit): string {
  return t(`common.spokenAmount.${unit}`, { count });
}

/** "0:42", "15:00" or "1:02:03". */
export function formatDuration(totalSec: number): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padNumber(totalSec % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "+3", "−2" or "0". */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** Joins the parts of a summary line: "49 reps · 7 min". */
export function joinParts(parts: (string | number)[]): string {
  return parts.join(' · ');
}
