import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { cx } from 'tailwind-variants';

import type { Unit } from '@/domain/activity';
import { clampToRange, parseWholeNumber, type Range } from '@/domain/numbers';
import { t } from '@/i18n/translate';
import { FieldError } from '@/ui/FieldError';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/usePalette';

/** More digits than this do not fit between the buttons of a small phone at full size. */
const MAX_LARGE_DIGIT_COUNT = 2;

type NumberFieldProps = {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  unit: Unit;
  range: Range;
  step?: number;
  /** Shows the range message while `text` is invalid. */
  isValidated: boolean;
  autoFocus?: boolean;
};

/** A large whole number that can be typed or stepped. */
export function NumberField({
  label,
  text,
  onChangeText,
  onSubmit,
  unit,
  range,
  step = 1,
  isValidated,
  autoFocus,
}: NumberFieldProps): ReactNode {
  const palette = usePalette();
  const value = parseWholeNumber(text, range);
  const stepValue = (delta: number): void => {
    onChangeText(String(clampToRange((parseInt(text, 10) || 0) + delta, range)));
  };

  return (
    <View className="items-center">
      <View className="flex-row items-center gap-1 self-stretch">
        <IconButton
          icon={Minus}
          label={t('common.numberField.decrease')}
          variant="inset"
          isDisabled={value === range.min}
          onPress={() => stepValue(-step)}
        />
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          inputMode="numeric"
          autoFocus={autoFocus}
          selectTextOnFocus
          allowFontScaling={false}
          selectionColor={palette.accent}
          className={cx(
            'h-25 w-0 flex-1 p-0 text-center font-extrabold text-foreground outline-0 outline-solid',
            text.length > MAX_LARGE_DIGIT_COUNT ? 'text-numeral-small' : 'text-numeral',
          )}
        />
        <IconButton
          icon={Plus}
          label={t('common.numberField.increase')}
          variant="inset"
          isDisabled={value === range.max}
          onPress={() => stepValue(step)}
        />
      </View>
      <Text variant="caption" color="muted">
        {t(`common.unit.${unit}`, { count: value ?? 0 })}
      </Text>
      <FieldError
        message={isValidated && value === null ? t('common.numberField.rangeError', range) : null}
        className="mt-2 text-center"
      />
    </View>
  );
}
