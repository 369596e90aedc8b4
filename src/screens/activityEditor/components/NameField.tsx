import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { cx } from 'tailwind-variants';

import { countNameCharacters, MAX_NAME_LENGTH, validateName } from '@/domain/activity';
import { t } from '@/i18n/translate';
import { SURFACE_CLASS_NAME } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { SectionLabel } from '@/ui/SectionLabel';
import { MAX_FONT_SCALE, Text } from '@/ui/Text';
import { usePalette } from '@/ui/usePalette';

type NameFieldProps = { name: string; hasSubmitted: boolean; onChange: (name: string) => void };

export function NameField({ name, hasSubmitted, onChange }: NameFieldProps): ReactNode {
  const palette = usePalette();
  const error = validateName(name);
  const isErrorShown = error === 'tooLong' || (error === 'empty' && hasSubmitted);

  return (
    <>
      <SectionLabel label={t('activity.name')} />
      <View
        className={cx(
          'flex-row items-center gap-3 rounded-input px-card',
          isErrorShown ? 'border border-danger bg-surface' : SURFACE_CLASS_NAME,
        )}
      >
        <TextInput
          aria-label={t('activity.name')}
          value={name}
          onChangeText={onChange}
          placeholder={t('activity.namePlaceholder')}
          placeholderTextColor={palette.muted}
          selectionColor={palette.accent}
          enterKeyHint="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="min-h-14 w-0 flex-1 p-0 font-bold text-heading text-foreground outline-0 outline-solid"
        />
        <Text variant="caption" color={error === 'tooLong' ? 'danger' : 'muted'}>
          {`${countNameCharacters(name)}/${MAX_NAME_LENGTH}`}
        </Text>
      </View>
      <FieldError
        message={isErrorShown ? t(`activity.nameError.${error}`, { max: MAX_NAME_LENGTH }) : null}
      />
    </>
  );
}
