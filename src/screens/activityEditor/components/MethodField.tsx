import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MethodChart } from '@/components/MethodChart';
import { METHODS, type Method } from '@/domain/activity';
import { t } from '@/i18n/translate';
import { OptionCard } from '@/ui/OptionCard';
import { SectionLabel } from '@/ui/SectionLabel';
import { Text } from '@/ui/Text';

type MethodFieldProps = { method: Method; onChange: (method: Method) => void };

export function MethodField({ method, onChange }: MethodFieldProps): ReactNode {
  return (
    <>
      <SectionLabel label={t('activity.methodLabel')} />
      <View role="radiogroup" aria-label={t('activity.methodLabel')} className="flex-row gap-2">
        {METHODS.map(option => {
          const name = t(`common.method.${option}`);
          const description = t(`activity.methodDescription.${option}`);
          return (
            <OptionCard
              key={option}
              label={`${name}, ${description}`}
              isSelected={option === method}
              onPress={() => onChange(option)}
              className="flex-1 p-3.5"
            >
              <MethodChart method={option} size="small" />
              <Text variant="heading" className="mt-2.5">
                {name}
              </Text>
              <Text variant="caption" color="muted">
                {description}
              </Text>
            </OptionCard>
          );
        })}
      </View>
    </>
  );
}
