import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { WidgetDay, WidgetSession } from '@/services/widgets';

import { colors } from './colors';
import { WidgetIcon } from './WidgetIcon';
import { WidgetText } from './WidgetText';

const DAY_STYLES: Record<WidgetDay['status'], FlexWidgetStyle> = {
  done: { backgroundColor: colors.foreground },
  today: { backgroundColor: colors.accent },
  planned: { backgroundColor: colors.track, borderColor: colors.accent, borderWidth: 1.5 },
  test: { backgroundColor: colors.highlight },
  free: { backgroundColor: colors.track },
};

type WidgetDayTileProps = { day: WidgetDay };

function WidgetDayTile({ day }: WidgetDayTileProps): ReactElement {
  return (
    <FlexWidget style={{ flex: 1, width: 0, alignItems: 'center', flexGap: 3 }}>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 19,
          borderRadius: 7,
          alignItems: 'center',
          justifyContent: 'center',
          ...DAY_STYLES[day.status],
        }}
      >
        {(day.status === 'done' || day.status === 'test') && (
          <WidgetIcon
            name={day.status === 'done' ? 'check' : 'flame'}
            size={12}
            color={colors.background}
            strokeWidth={3.5}
          />
        )}
      </FlexWidget>
      <WidgetText text={day.initial} variant="overline" color={colors.muted} />
    </FlexWidget>
  );
}

type WeekColumnProps = { session: WidgetSession };

export function WeekColumn({ session }: WeekColumnProps): ReactElement {
  return (
    <FlexWidget
      style={{ flex: 1, width: 0, height: 'match_parent', justifyContent: 'space-between' }}
    >
      <FlexWidget>
        <WidgetText text={session.weekTitle} variant="overline" color={colors.muted} />
        <WidgetText text={session.weekProgress} variant="title" />
        <WidgetText text={session.testLabel} variant="caption" color={colors.muted} />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 3 }}>
        {session.week.map((day, index) => (
          <WidgetDayTile key={index} day={day} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
