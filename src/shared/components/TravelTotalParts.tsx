import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';
import type { TravelTotal } from '../types/traffic';
import { NumberText } from './NumberText';
import { Pill } from './Pill';

/** A stale or closed section makes the total's minutes unreliable. */
export function hasCaveat(total: TravelTotal): boolean {
  return total.hasStaleSection || total.hasClosedSection;
}

/** The total's minutes, grey when it has a caveat. */
export function TotalMinutes({ total, size }: { total: TravelTotal; size: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatter();

  if (total.minutes === null) {
    return <NumberText value={t('common.notAvailable')} size={size} color={colors.textMuted} />;
  }

  return (
    <NumberText
      value={formatMinutes(total.minutes)}
      unit={t('common.minutesUnit')}
      size={size}
      color={hasCaveat(total) ? colors.textMuted : colors.text}
    />
  );
}

/** The total's delay, or nothing when it is under a minute. */
export function TotalDelayPill({ total }: { total: TravelTotal }): ReactElement | null {
  const { t } = useTranslation();
  const minutes = Math.round(total.delayMinutes);
  return minutes > 0 ? (
    <Pill label={t('common.delay', { minutes })} color={colors.warning} />
  ) : null;
}

/** Says that the total includes a closed or stale section, or nothing when it does not. */
export function TotalCaveatPill({ total }: { total: TravelTotal }): ReactElement | null {
  const { t } = useTranslation();
  if (total.hasClosedSection) {
    return <Pill label={t('common.total.includesClosed')} color={colors.closed} />;
  }
  if (total.hasStaleSection) {
    const label = t(
      total.minutes === null ? 'common.total.allStale' : 'common.total.includesStale',
    );
    return <Pill label={label} color={colors.textSecondary} />;
  }
  return null;
}

/** For a row with space for one pill: the caveat, or else the delay. */
export function TotalStatusPill({ total }: { total: TravelTotal }): ReactElement {
  return hasCaveat(total) ? <TotalCaveatPill total={total} /> : <TotalDelayPill total={total} />;
}
