import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getMonthStart, shiftMonth, type LocalDate } from '@/domain/localDate';
import { formatDate } from '@/i18n/formatDate';

type Month = {
  monthStart: LocalDate;
  isAnchorMonth: boolean;
  shiftShownMonth: (monthCount: number) => void;
  showAnchorMonth: () => void;
};

/** The month that a grid shows. It follows `anchorDate` until the user pages away from it. */
export function useMonth(anchorDate: LocalDate): Month {
  const [pagedMonthStart, setPagedMonthStart] = useState<LocalDate | null>(null);
  const anchorMonthStart = getMonthStart(anchorDate);
  const monthStart = pagedMonthStart ?? anchorMonthStart;

  function showMonth(date: LocalDate): void {
    setPagedMonthStart(date === anchorMonthStart ? null : date);
    AccessibilityInfo.announceForAccessibility(formatDate(date, 'monthAndYear'));
  }

  return {
    monthStart,
    isAnchorMonth: monthStart === anchorMonthStart,
    shiftShownMonth: monthCount => showMonth(shiftMonth(monthStart, monthCount)),
    showAnchorMonth: () => showMonth(anchorMonthStart),
  };
}
