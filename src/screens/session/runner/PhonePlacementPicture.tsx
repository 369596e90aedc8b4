import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { t } from '@/i18n/translate';
import { usePalette } from '@/ui/usePalette';

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A side view of a push-up, with the phone on the floor under the face. */
export function PhonePlacementPicture(): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={t('runner.handsFree.guidePicture')}
      className="aspect-[2/1] self-stretch"
    >
      <Svg width="100%" height="100%" viewBox="0 0 320 160">
        <Path d="M10 141H310" {...LINE} stroke={palette.inset} strokeWidth={4} />
        <Path
          d="M112 62L208 94L288 120L292 133"
          {...LINE}
          stroke={palette.foreground}
          strokeWidth={13}
        />
        <Path d="M112 62L190 88" {...LINE} stroke={palette.foreground} strokeWidth={24} />
        <Path d="M112 64L140 98L122 134H110" {...LINE} stroke={palette.muted} strokeWidth={11} />
        <Circle cx={74} cy={50} r={19} fill={palette.foreground} />
        <Rect x={26} y={130} width={62} height={8} rx={4} fill={palette.accent} />
        <Path d="M66 119Q74 112 82 119" {...LINE} stroke={palette.accent} strokeWidth={3.5} />
        <Path
          d="M59 106Q74 94 89 106"
          {...LINE}
          stroke={palette.accent}
          strokeWidth={3.5}
          strokeOpacity={0.7}
        />
        <Path
          d="M52 93Q74 76 96 93"
          {...LINE}
          stroke={palette.accent}
          strokeWidth={3.5}
          strokeOpacity={0.4}
        />
      </Svg>
    </View>
  );
}
