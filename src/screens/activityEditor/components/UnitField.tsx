import type { ReactNode } from 'react';

import { UNITS, type Activity, type Unit } from '@/domain/activity';
import { t } from '@/i18n/translate';
import { SectionLabel } from '@/ui/SectionLabel';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

type UnitFieldProps = {
  unit: Unit;
  savedActivity: Activity | undefined;
  isLocked: boolean;
  onChange: (unit: Unit) => void;
};

export function UnitField({ unit, savedActivity, isLocked, onChange }: UnitFieldProps): ReactNode {
  const isChanged = savedActivity !== undefined && savedActivity.unit !== unit;
  return (
    <>
      <SectionLabel label={t('activity.unitLabel')} />
      <SegmentedControl
        label={t('activity.unitLabel')}
        options={UNITS.map(value => ({ value, label: t(`activity.unit.${value}`) }))}
        value={unit}
        onChange={onChange}
        isDisabled={isLocked}
      />
      {(isLocked || isChanged) && (
        <Text variant="caption" color="muted">
          {t(isLocked ? 'activity.unitLocked' : 'activity.unitChanged')}
        </Text>
      )}
    </>
  );
}
