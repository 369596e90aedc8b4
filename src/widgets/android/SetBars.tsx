import type { ReactElement } from 'react';
import { FlexWidget, type HexColor } from 'react-native-android-widget';

import type { WidgetSession } from '@/services/widgets';

import { widgetTheme } from '../widgetTheme';
import { colors } from './colors';

const MIN_BAR_HEIGHT = 4;
const RECOVERY_ALPHA_HEX = Math.round(widgetTheme.recoverySetOpacity * 255).toString(16);
const RECOVERY_COLOR: HexColor = `${colors.accent}${RECOVERY_ALPHA_HEX}`;

type SetBarsProps = { sets: WidgetSession['sets']; height: number };

export function SetBars({ sets, height }: SetBarsProps): ReactElement {
  const maxTarget = Math.max(1, ...sets.map(set => set.target));
  return (
    <FlexWidget
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'flex-end', flexGap: 3 }}
    >
      {sets.map((set, index) => (
        <FlexWidget
          key={index}
          style={{
            flex: 1,
            width: 0,
            height: Math.max(MIN_BAR_HEIGHT, (height * set.target) / maxTarget),
            borderRadius: 3,
            backgroundColor: set.isRecovery ? RECOVERY_COLOR : colors.accent,
          }}
        />
      ))}
    </FlexWidget>
  );
}
