import type { ReactNode } from 'react';

import { Text, type TextColor } from '@/ui/Text';

/** The font size as a fraction of the ring's diameter, by the number of characters. */
const FONT_SIZE_RATIOS: Record<number, number> = { 1: 0.44, 2: 0.44, 3: 0.36, 4: 0.29 };
const MIN_FONT_SIZE_RATIO = 0.235;

/** iOS does not center text in a line shorter than the font's own, so a margin tightens it instead. */
const MARGIN_RATIO = -0.1;
const LINE_HEIGHT_RATIO = 1.37;

type RingNumeralProps = { text: string; diameter: number; color?: TextColor };

/** The count or time in the middle of a ring, sized to fit it. */
export function RingNumeral({ text, diameter, color }: RingNumeralProps): ReactNode {
  const fontSize = diameter * (FONT_SIZE_RATIOS[text.length] ?? MIN_FONT_SIZE_RATIO);
  return (
    <Text
      variant="numeral"
      color={color}
      className={text.includes(':') ? 'tabular-nums' : undefined}
      style={{
        fontSize,
        lineHeight: fontSize * LINE_HEIGHT_RATIO,
        marginVertical: fontSize * MARGIN_RATIO,
      }}
    >
      {text}
    </Text>
  );
}
