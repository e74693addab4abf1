import { useTranslation } from 'react-i18next';

import { getMostSeriousType } from '../../../domain/events';
import type { CommuteSummary } from '../../../hooks/useCommute';

/** "1 accident · 2 checkpoints". Events of several types are counted together. */
export function useCommuteDetails({ events, checkpointCount }: CommuteSummary): string {
  const { t } = useTranslation();

  function formatEventCount(): string {
    const mostSerious = getMostSeriousType(events);
    if (!mostSerious) {
      return t('commute.noEvents');
    }
    const count = events.length;
    return mostSerious.count === count
      ? t(`common.eventCount.${mostSerious.type}`, { count })
      : t('commute.eventCount', { count });
  }

  return `${formatEventCount()} · ${t('commute.checkpointCount', { count: checkpointCount })}`;
}
