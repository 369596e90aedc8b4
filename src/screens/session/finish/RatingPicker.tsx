import type { LucideIcon } from 'lucide-react-native';
import Feather from 'lucide-react-native/icons/feather';
import Mountain from 'lucide-react-native/icons/mountain';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { triggerHaptic } from '@/application/sessionFeedback';
import { applyRating } from '@/domain/plan/factor';
import { RATINGS, type Rating } from '@/domain/session/session';
import { useRuntime } from '@/hooks/useRuntime';
import { formatSignedNumber } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { OptionCard } from '@/ui/OptionCard';
import { Text } from '@/ui/Text';

import { useSession } from '../sessionContext';

const RATING_ICONS: Record<Rating, LucideIcon> = { easy: Feather, good: ThumbsUp, hard: Mountain };

export function RatingPicker(): ReactNode {
  const runtime = useRuntime();
  const dispatch = useSession(session => session.dispatch);
  const factorPercent = useSession(({ plan }) => plan.settings.factorPercent);
  const selectedRating = useSession(({ state }) =>
    state.phase.name === 'finished' ? state.phase.rating : null,
  );

  function handleSelect(rating: Rating): void {
    triggerHaptic(runtime, 'selection');
    dispatch({ type: 'rate', rating });
  }

  return (
    <>
      <Text role="heading" variant="heading">
        {t('finish.ratingQuestion')}
      </Text>
      <View role="radiogroup" aria-label={t('finish.ratingQuestion')} className="flex-row gap-2">
        {RATINGS.map(rating => {
          const isSelected = rating === selectedRating;
          const name = t(`common.rating.${rating}`);
          const step = applyRating(factorPercent, rating) - factorPercent;
          const effect =
            step === 0
              ? t('finish.ratingNoStep')
              : t('finish.ratingStep', { step: formatSignedNumber(step) });
          return (
            <OptionCard
              key={rating}
              label={`${name}, ${effect}`}
              isSelected={isSelected}
              onPress={() => handleSelect(rating)}
              className="flex-1 items-center px-1 py-2.5"
            >
              <Icon
                icon={RATING_ICONS[rating]}
                color={isSelected ? 'accentText' : 'foreground'}
                size="large"
              />
              <Text variant="label" className="mt-1">
                {name}
              </Text>
              <Text variant="caption" color="muted" className="text-center">
                {effect}
              </Text>
            </OptionCard>
          );
        })}
      </View>
    </>
  );
}
