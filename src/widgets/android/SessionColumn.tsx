import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetSession } from '@/services/widgets';

import { colors } from './colors';
import { SetBars } from './SetBars';
import { WidgetIcon } from './WidgetIcon';
import { WidgetText } from './WidgetText';

const AVERAGE_CHARACTER_WIDTH = 9.5;
// The three text rows and the gap below them.
const TEXT_HEIGHTS = { shortName: 70, longName: 78 };
const MAX_CHART_HEIGHT = 72;
const MAX_FLAME_SIZE = 40;

/** `width` and `height` are the column's size in dp. */
type SessionColumnProps = { session: WidgetSession; width: number; height: number };

export function SessionColumn({ session, width, height }: SessionColumnProps): ReactElement {
  const isNameLong = session.activityName.length * AVERAGE_CHARACTER_WIDTH > width;
  const textHeight = isNameLong ? TEXT_HEIGHTS.longName : TEXT_HEIGHTS.shortName;
  const chartHeight = Math.min(MAX_CHART_HEIGHT, Math.max(0, height - textHeight));
  return (
    <FlexWidget
      style={{ flex: 1, width: 0, height: 'match_parent', justifyContent: 'space-between' }}
    >
      <FlexWidget>
        <WidgetText
          text={session.dueLabel}
          variant="overline"
          color={session.isTest ? colors.highlight : colors.accentText}
        />
        <WidgetText
          text={session.activityName}
          variant={isNameLong ? 'label' : 'heading'}
          maxLines={isNameLong ? 2 : 1}
        />
        <WidgetText text={session.summary} variant="caption" color={colors.muted} />
      </FlexWidget>
      {session.isTest ? (
        <WidgetIcon
          name="flame"
          size={Math.min(MAX_FLAME_SIZE, chartHeight)}
          color={colors.highlight}
        />
      ) : (
        <SetBars sets={session.sets} height={chartHeight} />
      )}
    </FlexWidget>
  );
}
