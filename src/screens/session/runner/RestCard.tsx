import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { RESULT_RANGE } from '@/domain/session/session';
import { getCurrentTarget } from '@/domain/session/state';
import { formatAmount, formatSpokenAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import type { NumberRequestProps } from '../NumberSheet';
import { useSession } from '../sessionContext';

/** The last result, which can be corrected, and the next set. */
export function RestCard({ onRequestNumber }: NumberRequestProps): ReactNode {
  const dispatch = useSession(session => session.dispatch);
  const unit = useSession(({ state }) => state.unit);
  const setCount = useSession(({ state }) => state.targets.length);
  const nextTarget = useSession(({ state }) => getCurrentTarget(state));
  const result = useSession(({ state }) => state.results.at(-1));
  if (!result) return null;

  const { order, actual, target } = result;
  const number = order + 1;
  const title = t('runner.rest.correct', { number });
  const correctResult = (value: number): void =>
    dispatch({ type: 'correctResult', order, actual: value });

  return (
    <ListGroup>
      <View className="flex-row items-center">
        <View className="flex-1">
          <ListRow
            title={t('common.set', { number })}
            subtitle={t('runner.rest.goal', { goal: formatAmount(target, unit) })}
          />
        </View>
        <IconButton
          icon={Minus}
          label={t('runner.rest.decrease', { number })}
          isDisabled={actual === RESULT_RANGE.min}
          onPress={() => correctResult(actual - 1)}
        />
        <Pressable
          role="button"
          aria-label={`${title}, ${formatSpokenAmount(actual, unit)}`}
          onPress={() => onRequestNumber({ title, initialValue: actual, onSubmit: correctResult })}
          className="min-h-touch min-w-14 items-center justify-center px-1 active:opacity-60"
        >
          <Text variant="title">{actual}</Text>
        </Pressable>
        <IconButton
          icon={Plus}
          label={t('runner.rest.increase', { number })}
          isDisabled={actual === RESULT_RANGE.max}
          onPress={() => correctResult(actual + 1)}
        />
      </View>
      <ListRow
        title={t('runner.rest.next', { number: number + 1, setCount })}
        trailing={
          <Text variant="title" color="accentText">
            {formatAmount(nextTarget, unit)}
          </Text>
        }
      />
    </ListGroup>
  );
}
