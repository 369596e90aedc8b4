import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { ScopedTheme } from 'uniwind';

import type { Activity, Unit } from '@/domain/activity';
import {
  getExcessOverGoal,
  getRecordedDurationSec,
  type SessionRecord,
} from '@/domain/statistics/sessionRecord';
import { describeSessionEnd, describeSessionKind, describeSetCount } from '@/i18n/describeSession';
import { formatDuration, joinParts } from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { SetBarChart } from '../SetBarChart';
import { buildResultBars } from '../setBars';
import { CardGlow } from './CardGlow';
import { CARD_LAYOUT_SIZE } from './cardSize';

type ResultProps = { record: SessionRecord; unit: Unit };

function TrainingResult({ record: { session, results }, unit }: ResultProps): ReactNode {
  const bars = buildResultBars(session.targets, results, unit);
  return (
    <View className="flex-1 justify-between pb-12">
      <View className="flex-row items-baseline gap-1.5">
        <Text variant="shareNumeral" className="pr-2">
          {session.total}
        </Text>
        <Text variant="shareTitle" color="muted">
          {t(`common.unit.${unit}`, { count: session.total })}
        </Text>
      </View>
      <SetBarChart size="share" bars={bars.map(bar => ({ ...bar, caption: undefined }))} />
    </View>
  );
}

function AllOutResult({ record: { session }, unit }: ResultProps): ReactNode {
  return (
    <View className="flex-1 items-center justify-center">
      <View className="size-92 items-center justify-center rounded-full border-16 border-highlight">
        <Text variant="shareNumeral" className="pr-2">
          {session.total}
        </Text>
        <Text variant="shareTitle" color="muted" className="-mt-3 mb-3">
          {t(`common.unit.${unit}`, { count: session.total })}
        </Text>
      </View>
    </View>
  );
}

function CardFooter({ record, unit }: ResultProps): ReactNode {
  const excess = getExcessOverGoal(record.session);
  const duration = formatDuration(getRecordedDurationSec(record.session));
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap gap-x-3">
        <Text variant="shareCaption" color="muted">
          {joinParts([describeSetCount(record), duration])}
        </Text>
        {excess > 0 && (
          <Text variant="shareCaption" color="highlight">
            {t(`share.pastGoal.${unit}`, { count: excess })}
          </Text>
        )}
      </View>
      <Icon icon={Flame} color="accentText" size="display" />
      <Text variant="figureTitle">{t('common.appName')}</Text>
    </View>
  );
}

export type ShareCardProps = { activity: Activity; record: SessionRecord };

/** The picture to capture through `ref`. It is mounted off screen and hidden from screen readers. */
export function ShareCard({
  activity: { name, unit },
  record,
  ref,
}: ShareCardProps & { ref: Ref<View> }): ReactNode {
  const { session } = record;
  const overlineParts = [
    formatDate(session.date, 'full'),
    describeSessionKind(session),
    describeSessionEnd(session),
  ];
  const Result = session.kind === 'train' ? TrainingResult : AllOutResult;
  return (
    <View aria-hidden className="pointer-events-none absolute right-[200%] bottom-0">
      <ScopedTheme theme="dark">
        <View
          ref={ref}
          testID="share-card"
          collapsable={false}
          className="bg-background"
          style={CARD_LAYOUT_SIZE}
        >
          <CardGlow />
          <View className="flex-1 p-10">
            <Text variant="shareOverline" color="muted" className="mb-1">
              {joinParts(overlineParts.filter(part => part !== null))}
            </Text>
            <Text variant="shareTitle" numberOfLines={3}>
              {name}
            </Text>
            <Result record={record} unit={unit} />
            <CardFooter record={record} unit={unit} />
          </View>
        </View>
      </ScopedTheme>
    </View>
  );
}
