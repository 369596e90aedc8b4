import type { Unit } from '@/domain/activity';
import { countDaysBetween, type LocalDate } from '@/domain/localDate';
import { getChangePercent, type BaselineValue } from '@/domain/statistics/baselineSeries';
import { formatSignedNumber, formatSpokenAmount } from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';

/** Within eleven months, a month's name is unambiguous without its year. */
const MAX_DAYS_WITHOUT_YEAR = 334;

type BaselineSpan = { first: BaselineValue; last: BaselineValue; pointCount: number };

function needsYear({ first }: BaselineSpan, today: LocalDate): boolean {
  return countDaysBetween(first.date, today) > MAX_DAYS_WITHOUT_YEAR;
}

/** "4 Jan", or "Jan 2027" on an axis that reaches further back. */
export function formatAxisDate(date: LocalDate, span: BaselineSpan, today: LocalDate): string {
  return formatDate(date, needsYear(span, today) ? 'monthShortAndYear' : 'dayAndMonth');
}

/** "+43% since November". */
export function describeChange(span: BaselineSpan, today: LocalDate): string {
  return t('history.baseline.change', {
    percent: formatSignedNumber(getChangePercent(span.first, span.last)),
    month: formatDate(span.first.date, needsYear(span, today) ? 'monthShortAndYear' : 'monthName'),
  });
}

/** The spoken summary of the chart. */
export function describeSpan({ first, last, pointCount }: BaselineSpan, unit: Unit): string {
  return t('history.baseline.summary', {
    count: pointCount,
    firstAmount: formatSpokenAmount(first.value, unit),
    firstDate: formatDate(first.date, 'full'),
    lastAmount: formatSpokenAmount(last.value, unit),
    lastDate: formatDate(last.date, 'full'),
  });
}

/** "4 January 2027: 20 reps, Test". */
export function describePoint({ date, value, source }: BaselineValue, unit: Unit): string {
  return t('history.baseline.point', {
    date: formatDate(date, 'full'),
    amount: formatSpokenAmount(value, unit),
    source: t(`history.baseline.source.${source}`),
  });
}
