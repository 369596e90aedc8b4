import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars/src/types';

import { getWeekRange, listDates, type LocalDate } from '@/domain/localDate';
import { useReadModel } from '@/hooks/useReadModel';
import { formatDate } from '@/i18n/formatDate';
import { Text } from '@/ui/Text';

type RenderDate = (date: LocalDate) => ReactNode;

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// Calendar memoizes its days and remounts them when `dayComponent` changes, so a context feeds them.
const RenderDateContext = createContext<RenderDate>(() => null);

function GridCell({ date }: { date?: DateData }): ReactNode {
  const renderDate = use(RenderDateContext);
  return <View className="self-stretch">{date && renderDate(date.dateString)}</View>;
}

function WeekdayHeader(): ReactNode {
  const { today, firstWeekday } = useReadModel();
  return (
    <View aria-hidden className="flex-row pb-1.5">
      {listDates(getWeekRange(today, firstWeekday)).map(date => (
        <Text key={date} variant="figureSmall" color="muted" className="flex-1 text-center">
          {formatDate(date, 'weekdayInitial')}
        </Text>
      ))}
    </View>
  );
}

type MonthGridProps = { monthStart: LocalDate; renderDate: RenderDate };

/** The dates of one month, in weeks that start on the device's first weekday. */
export function MonthGrid({ monthStart, renderDate }: MonthGridProps): ReactNode {
  const { firstWeekday } = useReadModel();
  return (
    <RenderDateContext value={renderDate}>
      <Calendar
        key={monthStart}
        current={monthStart}
        firstDay={firstWeekday}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={WeekdayHeader}
        dayComponent={GridCell}
      />
    </RenderDateContext>
  );
}
