import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { cx } from 'tailwind-variants';

import { ListRow, type ListRowProps } from './ListRow';
import { useEasedValue } from './motion';

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const offset = useEasedValue(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View className={cx('w-12.5 rounded-full p-0.75', isOn ? 'bg-accent' : 'bg-inset')}>
      <Animated.View style={thumbStyle}>
        <View className="size-6 rounded-full bg-switch-thumb shadow-raised" />
      </Animated.View>
    </View>
  );
}

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}
