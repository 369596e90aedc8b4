import { Dialog } from 'heroui-native/dialog';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { ScopedTheme, useUniwind } from 'uniwind';

import { Button } from './Button';
import { useModalAccessibility } from './DialogHost';
import { Text } from './Text';
import { durationsMs } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useBlurHandler } from './useBlurHandler';

const FADE_ANIMATION = {
  entering: FadeIn.duration(durationsMs.medium),
  exiting: FadeOut.duration(durationsMs.fast),
};

type Choice = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'variant'>;

type ChoiceDialogProps = {
  isOpen: boolean;
  title: string;
  body: string;
  /** Details between the body and the choices. */
  children?: ReactNode;
  choices: Choice[];
  cancelLabel: string;
  /** Called before a choice's `onPress`, and on cancel. */
  onClose: () => void;
};

export function ChoiceDialog({
  isOpen,
  title,
  body,
  children,
  choices,
  cancelLabel,
  onClose,
}: ChoiceDialogProps): ReactNode {
  // The portal renders outside this subtree, so the theme is passed along.
  const { theme } = useUniwind();
  useModalAccessibility(isOpen);
  useBlurHandler(() => isOpen && onClose());
  useAnnouncement(isOpen ? title : null);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Dialog isOpen={isOpen} onOpenChange={onClose} className="absolute">
      <Dialog.Portal>
        <ScopedTheme theme={theme}>
          <Dialog.Overlay aria-hidden />
          <Dialog.Content
            aria-label={title}
            isSwipeable={false}
            className="max-h-[88vh] overflow-hidden rounded-sheet border border-border bg-surface p-0"
            animation={FADE_ANIMATION}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-6 pb-4">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="muted" className="mb-3">
                {body}
              </Text>
              {children}
              {choices.map(choice => (
                <Button
                  key={choice.label}
                  {...choice}
                  size="compact"
                  onPress={() => {
                    onClose();
                    choice.onPress();
                  }}
                />
              ))}
              <Button label={cancelLabel} variant="ghost" size="compact" onPress={onClose} />
            </ScrollView>
          </Dialog.Content>
        </ScopedTheme>
      </Dialog.Portal>
    </Dialog>
  );
}
