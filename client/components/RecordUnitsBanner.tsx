import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Units } from '@/lib/numbers/quantities';

import { Banner } from './Banner';

interface RecordUnitsBannerProps {
  /** What the record measures. */
  dimension: 'weight' | 'length' | 'weightAndLength';
  recordUnits: Units;
  displayUnits: Units;
}

/** A form edits a record in its own units. Renders nothing if those are the display units. */
export function RecordUnitsBanner({
  dimension,
  recordUnits,
  displayUnits,
}: RecordUnitsBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (recordUnits === displayUnits) return null;
  return (
    <Banner
      icon="info"
      title={t('recordUnits.title', { units: t(`recordUnits.${recordUnits}.${dimension}`) })}
      message={t('recordUnits.message', { units: t(`recordUnits.${displayUnits}.${dimension}`) })}
    />
  );
}
