import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { fireColors } from '@/ui/tokens';

import { CARD_LAYOUT_SIZE } from './cardSize';

/** The glow in the top right corner of the share card. */
export function CardGlow(): ReactNode {
  const gradientId = useId();
  const { width } = CARD_LAYOUT_SIZE;
  return (
    <View className="absolute inset-0">
      <Svg {...CARD_LAYOUT_SIZE}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={fireColors.glow} stopOpacity={0.36} />
            <Stop offset={0.5} stopColor={fireColors.glow} stopOpacity={0.13} />
            <Stop offset={1} stopColor={fireColors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={width} cy={0} r={width} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
