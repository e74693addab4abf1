import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';
import type { TravelTotal } from '../types/traffic';
import { NumberText } from './NumberText';
import { Pill } from './Pill';
import { Text } from './Text';

/** True when `total` counts a stale or closed section at its free-flow time. */
export function isTotalEstimated(total: TravelTotal): boolean {
  return total.hasStaleSection || total.hasClosedSection;
}

/** The total's minutes, grey when they are estimated. */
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
      color={isTotalEstimated(total) ? colors.textMuted : colors.text}
    />
  );
}

/** The delay of the measured sections, or nothing when there is none. */
export function TotalDelayPill({ total }: { total: TravelTotal }): ReactElement | null {
  const { t } = useTranslation();
  return total.delayMinutes > 0 ? (
    <Pill label={t('common.delay', { minutes: total.delayMinutes })} color={colors.warning} />
  ) : null;
}

/** Why `total` is estimated. Undefined when it is not. */
function getEstimateNote(
  total: TravelTotal,
  t: TFunction,
): { label: string; color: string } | undefined {
  if (total.hasClosedSection) {
    return { label: t('common.total.includesClosed'), color: colors.closed };
  }
  if (total.hasStaleSection) {
    const label = t(
      total.minutes === null ? 'common.total.allStale' : 'common.total.includesStale',
    );
    return { label, color: colors.textSecondary };
  }
  return undefined;
}

/** Says why the total is estimated, or nothing when it is not. */
export function TotalEstimateText({ total }: { total: TravelTotal }): ReactElement | null {
  const { t } = useTranslation();
  const note = getEstimateNote(total, t);
  return note ? (
    <Text variant="footnote" color={note.color} style={styles.note}>
      {note.label}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  note: { flexShrink: 1 },
});
