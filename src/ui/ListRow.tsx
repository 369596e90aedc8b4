import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

export type ListRowProps = Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> & {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** The current value, shown before `trailing`. */
  value?: string;
  /** A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
};

const ROW_CLASS_NAME = 'min-h-15 flex-row items-center gap-3 py-2.5';

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  value,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {/* With large text, the value moves below a title that has no subtitle. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className={subtitle === undefined ? 'shrink grow' : 'flex-1'}>
          <Text variant="label" color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="caption" color="muted">
            {value}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS_NAME}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...accessibilityProps}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
      {trailing === undefined ? <Icon icon={ChevronRight} color="muted" /> : trailing}
    </Pressable>
  );
}
