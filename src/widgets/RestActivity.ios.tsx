import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  shapes,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { RestLabel } from '@/services/restAlerts';

import type { WidgetTheme } from './widgetTheme';

export type RestActivityProps = {
  /** Milliseconds since the Unix epoch. */
  startedAt: number;
  endsAt: number;
  label: RestLabel;
  theme: WidgetTheme;
};

/**
 * The 'widget' directive compiles this function to a string that the widget extension evaluates.
 * It can use only its arguments and @expo/ui, and no syntax that needs a Babel helper.
 */
export function RestActivity(
  props: RestActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';

  const { label } = props;
  const { colors, fonts } = props.theme;
  const hasEnded = environment.isStale === true;
  // The system animates views with a timer interval while the app is suspended.
  const timerInterval = { lower: new Date(props.startedAt), upper: new Date(props.endsAt) };

  function renderFlame(size: number): ReactElement {
    return (
      <Image
        systemName="flame"
        size={size}
        color={colors.accentText}
        modifiers={[accessibilityHidden(true)]}
      />
    );
  }

  function renderTimer(size: number): ReactElement {
    if (hasEnded) {
      return (
        <Image
          systemName="checkmark.circle.fill"
          size={size}
          color={colors.accentText}
          modifiers={[accessibilityLabel(label.endTitle)]}
        />
      );
    }
    return (
      <Text
        timerInterval={timerInterval}
        countsDown
        modifiers={[
          font({ family: fonts.extraBold, size }),
          monospacedDigit(),
          foregroundStyle(colors.accentText),
          multilineTextAlignment('trailing'),
          lineLimit(1),
          minimumScaleFactor(0.6),
          // A timer text takes all available width unless it has a frame.
          frame({ width: size * 2.5, alignment: 'trailing' }),
        ]}
      />
    );
  }

  function renderLabels(): ReactElement {
    return (
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
      >
        <Text
          modifiers={[
            font({ family: fonts.bold, size: 15 }),
            foregroundStyle(colors.foreground),
            lineLimit(2),
          ]}
        >
          {hasEnded ? label.endTitle : label.title}
        </Text>
        <Text
          modifiers={[
            font({ family: fonts.medium, size: 13 }),
            foregroundStyle(colors.muted),
            lineLimit(2),
          ]}
        >
          {label.body}
        </Text>
      </VStack>
    );
  }

  function renderProgress(style: 'linear' | 'circular'): ReactElement {
    return (
      <ProgressView
        timerInterval={timerInterval}
        countsDown
        modifiers={[progressViewStyle(style), labelsHidden(), tint(colors.accent)]}
      />
    );
  }

  const textSizeLimit = dynamicTypeSize({ max: 'xLarge' });
  const backgroundTint = activityBackgroundTint(colors.background);
  return {
    banner: (
      <VStack spacing={12} modifiers={[padding({ all: 18 }), textSizeLimit, backgroundTint]}>
        <HStack spacing={12}>
          <HStack
            modifiers={[
              frame({ width: 36, height: 36 }),
              background(colors.accentTint, shapes.roundedRectangle({ cornerRadius: 12 })),
            ]}
          >
            {renderFlame(17)}
          </HStack>
          {renderLabels()}
          {renderTimer(32)}
        </HStack>
        {!hasEnded && renderProgress('linear')}
      </VStack>
    ),
    bannerSmall: (
      <HStack modifiers={[padding({ all: 12 }), textSizeLimit, backgroundTint]}>
        {renderFlame(24)}
        <Spacer />
        {renderTimer(32)}
      </HStack>
    ),
    compactLeading: renderFlame(15),
    compactTrailing: renderTimer(15),
    minimal: hasEnded ? renderTimer(15) : renderProgress('circular'),
    expandedLeading: (
      <HStack modifiers={[padding({ leading: 8, top: 4 })]}>{renderFlame(26)}</HStack>
    ),
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{renderTimer(30)}</HStack>,
    expandedBottom: (
      <VStack spacing={10} modifiers={[padding({ horizontal: 8 }), textSizeLimit]}>
        {renderLabels()}
        {!hasEnded && renderProgress('linear')}
      </VStack>
    ),
  };
}
