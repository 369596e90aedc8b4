import type { ReactElement } from 'react';
import { type HexColor, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { widgetTheme } from '../widgetTheme';
import { colors } from './colors';

const { fonts } = widgetTheme;

const TEXT_STYLES = {
  title: { fontFamily: fonts.extraBold, fontSize: 21 },
  heading: { fontFamily: fonts.bold, fontSize: 17 },
  label: { fontFamily: fonts.bold, fontSize: 13 },
  caption: { fontFamily: fonts.medium, fontSize: 13 },
  overline: { fontFamily: fonts.extraBold, fontSize: 11, letterSpacing: 0.8 },
} satisfies Record<string, TextWidgetStyle>;

type WidgetTextProps = {
  text: string;
  variant: keyof typeof TEXT_STYLES;
  color?: HexColor;
  maxLines?: number;
};

export function WidgetText({
  text,
  variant,
  color = colors.foreground,
  maxLines = 1,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={variant === 'overline' ? text.toUpperCase() : text}
      maxLines={maxLines}
      truncate="END"
      // The widget is drawn to a bitmap of a fixed size, which would clip scaled text.
      allowFontScaling={false}
      style={{ ...TEXT_STYLES[variant], color }}
    />
  );
}
