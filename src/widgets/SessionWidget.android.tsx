import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetContent } from '@/services/widgets';

import { colors } from './android/colors';
import { SessionColumn } from './android/SessionColumn';
import { WeekColumn } from './android/WeekColumn';
import { WidgetIcon } from './android/WidgetIcon';
import { WidgetText } from './android/WidgetText';

const PADDING = 16;
const COLUMN_GAP = 18;
const MIN_TWO_COLUMN_WIDTH = 270;
const MAX_HEADING_LENGTH = 24;

/** `width` and `height` are the widget's size in dp. */
type SessionWidgetProps = { content: WidgetContent; width: number; height: number };

export function SessionWidget({ content, width, height }: SessionWidgetProps): ReactElement {
  const isWide = width >= MIN_TWO_COLUMN_WIDTH;
  const innerWidth = width - 2 * PADDING;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.kind === 'message' ? content.text : content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        flexGap: COLUMN_GAP,
        padding: PADDING,
        borderRadius: 26,
        backgroundColor: colors.background,
      }}
    >
      {content.kind === 'message' && (
        <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-between' }}>
          <WidgetIcon name="flame" size={26} color={colors.accentText} />
          <WidgetText
            text={content.text}
            variant={content.text.length > MAX_HEADING_LENGTH && !isWide ? 'label' : 'heading'}
            maxLines={4}
          />
        </FlexWidget>
      )}
      {content.kind === 'session' && (
        <SessionColumn
          session={content}
          width={isWide ? (innerWidth - COLUMN_GAP) / 2 : innerWidth}
          height={height - 2 * PADDING}
        />
      )}
      {content.kind === 'session' && isWide && <WeekColumn session={content} />}
    </FlexWidget>
  );
}
