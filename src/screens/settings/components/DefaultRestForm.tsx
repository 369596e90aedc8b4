import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SummaryTable } from '@/components/SummaryTable';
import { DEFAULT_REST_RANGE_SEC, REST_STEP_SEC } from '@/domain/plan/targets';
import { formatSpokenAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { listRestExamples } from '../restExamples';

const PRESETS = ['30', '60', '90', '120', '180'].map(value => ({ value, label: value }));

type DefaultRestFormProps = {
  restSec: number;
  onChange: (restSec: number) => void;
  onDone: () => void;
};

export function DefaultRestForm({ restSec, onChange, onDone }: DefaultRestFormProps): ReactNode {
  useAnnouncement(formatSpokenAmount(restSec, 'seconds'));
  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {t('settings.rest.title')}
        </Text>
        <Text color="muted">{t('settings.rest.description')}</Text>
      </View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={Minus}
          label={t('settings.rest.decrease', { count: REST_STEP_SEC })}
          variant="inset"
          isDisabled={restSec === DEFAULT_REST_RANGE_SEC.min}
          onPress={() => onChange(restSec - REST_STEP_SEC)}
        />
        <View accessible className="items-center">
          <Text variant="numeral">{restSec}</Text>
          <Text variant="caption" color="muted" className="-mt-2">
            {t('common.unit.seconds', { count: restSec })}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label={t('settings.rest.increase', { count: REST_STEP_SEC })}
          variant="inset"
          isDisabled={restSec === DEFAULT_REST_RANGE_SEC.max}
          onPress={() => onChange(restSec + REST_STEP_SEC)}
        />
      </View>
      <SegmentedControl
        label={t('settings.rest.presets')}
        options={PRESETS}
        value={String(restSec)}
        onChange={value => onChange(Number(value))}
      />
      <SummaryTable rows={listRestExamples(restSec)} />
      <Button label={t('settings.rest.done')} onPress={onDone} />
    </>
  );
}
