import {
  HStack,
  Image,
  Label,
  RoundedRectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  strokeBorder,
  truncationMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent, WidgetDay, WidgetSession } from '@/services/widgets';

import type { WidgetTheme } from './widgetTheme';

/** WidgetKit passes no props in the placeholder and before the first timeline is written. */
export type SessionWidgetProps = { content?: WidgetContent; theme?: WidgetTheme };

/**
 * The 'widget' directive compiles this function to a string that the widget extension evaluates.
 * It can use only its arguments and @expo/ui, and no syntax that needs a Babel helper.
 */
export function SessionWidget(
  props: SessionWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  if (!props.content || !props.theme) {
    return (
      <Label
        title="Open Emberset"
        systemImage="flame"
        modifiers={[font({ textStyle: 'headline' }), containerBackground('clear', 'widget')]}
      />
    );
  }

  const { content } = props;
  const { colors, fonts, recoverySetOpacity } = props.theme;
  const family = environment.widgetFamily;
  const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });

  function renderText(
    text: string,
    fontFamily: string,
    size: number,
    color: string,
    maxLines = 1,
  ): ReactElement {
    return (
      <Text
        modifiers={[
          font({ family: fontFamily, size }),
          foregroundStyle(color),
          lineLimit(maxLines),
          minimumScaleFactor(0.8),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderOverline(text: string, color: string): ReactElement {
    return (
      <Text
        modifiers={[
          font({ family: fonts.extraBold, size: 11 }),
          kerning(0.8),
          foregroundStyle(color),
          lineLimit(1),
        ]}
      >
        {text.toUpperCase()}
      </Text>
    );
  }

  function renderSetBars(sets: WidgetSession['sets'], chartHeight: number): ReactElement {
    const maxTarget = sets.reduce((max, set) => Math.max(max, set.target), 1);
    return (
      <HStack alignment="bottom" spacing={3}>
        {sets.map((set, index) => (
          <RoundedRectangle
            key={index}
            cornerRadius={3}
            modifiers={[
              foregroundStyle(colors.accent),
              opacity(set.isRecovery ? recoverySetOpacity : 1),
              frame({ height: Math.max(4, (chartHeight * set.target) / maxTarget) }),
            ]}
          />
        ))}
      </HStack>
    );
  }

  function renderSession(session: WidgetSession): ReactElement {
    const isNameLong = session.activityName.length > 13;
    return (
      <VStack alignment="leading" spacing={1} modifiers={[fillFrame]}>
        {renderOverline(session.dueLabel, session.isTest ? colors.highlight : colors.accentText)}
        {isNameLong
          ? renderText(session.activityName, fonts.bold, 13, colors.foreground, 2)
          : renderText(session.activityName, fonts.bold, 17, colors.foreground)}
        {renderText(session.summary, fonts.medium, 13, colors.muted)}
        <Spacer minLength={2} />
        {session.isTest ? (
          <Image systemName="flame.fill" size={32} color={colors.highlight} />
        ) : (
          renderSetBars(session.sets, isNameLong ? 36 : 48)
        )}
      </VStack>
    );
  }

  function renderDay(day: WidgetDay, index: number): ReactElement {
    const fillColor = {
      done: colors.foreground,
      today: colors.accent,
      planned: colors.track,
      test: colors.highlight,
      free: colors.track,
    }[day.status];
    const outlineColor = day.status === 'planned' ? colors.accent : 'clear';
    const hasSymbol = day.status === 'done' || day.status === 'test';
    // A tinted home screen draws the symbol and its fill in one color and keeps only opacity.
    const isFillDimmed = hasSymbol && environment.widgetRenderingMode !== 'fullColor';
    return (
      <VStack key={index} spacing={3}>
        <ZStack modifiers={[frame({ height: 19 })]}>
          <RoundedRectangle
            cornerRadius={7}
            modifiers={[
              foregroundStyle(fillColor),
              opacity(isFillDimmed ? 0.4 : 1),
              strokeBorder({
                content: outlineColor,
                style: { lineWidth: 1.5 },
                shape: 'roundedRectangle',
                cornerRadius: 7,
              }),
            ]}
          />
          {hasSymbol && (
            <Image
              systemName={day.status === 'done' ? 'checkmark' : 'flame.fill'}
              color={colors.background}
              modifiers={[font({ size: 10, weight: 'heavy' })]}
            />
          )}
        </ZStack>
        {renderText(day.initial, fonts.bold, 11, colors.muted)}
      </VStack>
    );
  }

  function renderWeek(session: WidgetSession): ReactElement {
    return (
      <VStack alignment="leading" spacing={1} modifiers={[fillFrame]}>
        {renderOverline(session.weekTitle, colors.muted)}
        {renderText(session.weekProgress, fonts.extraBold, 21, colors.foreground)}
        {renderText(session.testLabel, fonts.medium, 13, colors.muted)}
        <Spacer minLength={2} />
        <HStack spacing={3}>{session.week.map(renderDay)}</HStack>
      </VStack>
    );
  }

  function renderHomeScreen(): ReactElement {
    if (content.kind === 'message') {
      return (
        <VStack alignment="leading" modifiers={[fillFrame]}>
          <Image systemName="flame" size={22} color={colors.accentText} />
          <Spacer minLength={2} />
          {renderText(
            content.text,
            fonts.bold,
            content.text.length > 24 ? 15 : 17,
            colors.foreground,
            4,
          )}
        </VStack>
      );
    }
    return (
      <HStack spacing={18}>
        {renderSession(content)}
        {family === 'systemMedium' && renderWeek(content)}
      </HStack>
    );
  }

  function renderLockScreen(): ReactElement {
    if (content.kind === 'message') return renderText(content.text, fonts.bold, 15, 'primary', 3);
    return (
      <VStack alignment="leading" spacing={0}>
        {/* The headline ends with the due date, which a long name must not displace. */}
        <HStack modifiers={[truncationMode('middle')]}>
          {renderText(content.headline, fonts.bold, 15, 'primary')}
        </HStack>
        {renderText(
          content.isTest || content.sets.length > 5 ? content.summary : content.setsLabel,
          fonts.medium,
          13,
          'primary',
        )}
        {renderText(content.weekSummary, fonts.medium, 13, 'primary')}
      </VStack>
    );
  }

  if (family === 'accessoryInline') {
    return (
      <Label
        title={content.kind === 'message' ? content.text : content.headline}
        systemImage="flame"
        modifiers={[widgetURL(content.url), containerBackground('clear', 'widget')]}
      />
    );
  }

  const isLockScreen = family === 'accessoryRectangular';
  // iOS 16 has neither content margins nor container backgrounds.
  const needsOwnBackground = !isLockScreen && !environment.widgetContentMargins;
  return (
    <ZStack
      modifiers={[
        fillFrame,
        padding({ all: needsOwnBackground ? 16 : 0 }),
        needsOwnBackground
          ? background(colors.background)
          : containerBackground(isLockScreen ? 'clear' : colors.background, 'widget'),
        dynamicTypeSize({ max: 'xLarge' }),
        widgetURL(content.url),
        accessibilityElement('ignore'),
        accessibilityLabel(content.kind === 'message' ? content.text : content.accessibilityLabel),
      ]}
    >
      {isLockScreen ? renderLockScreen() : renderHomeScreen()}
    </ZStack>
  );
}
