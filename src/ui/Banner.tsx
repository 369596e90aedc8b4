import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = {
  icon: LucideIcon;
  title: string;
  body?: string;
  actions?: { label: string; onPress: () => void }[];
  isError?: boolean;
};

/** An inline message. A screen reader announces its title when it appears. */
export function Banner({
  icon,
  title,
  body,
  actions = [],
  isError = false,
}: BannerProps): ReactNode {
  useAnnouncement(title);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1 rounded-input bg-accent-tint py-1 pr-2 pl-3.5">
      <View className="min-h-touch grow basis-32 flex-row items-center gap-2.5 py-1.5">
        <Icon icon={icon} color={isError ? 'danger' : 'accentText'} />
        <View className="flex-1">
          <Text variant="captionStrong" color={isError ? 'danger' : 'foreground'}>
            {title}
          </Text>
          {body !== undefined && <Text variant="caption">{body}</Text>}
        </View>
      </View>
      <View className="shrink flex-row flex-wrap justify-end gap-x-1">
        {actions.map(({ label, onPress }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className="min-h-touch justify-center px-2 active:opacity-60"
          >
            <Text variant="captionStrong" color="accentText">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
