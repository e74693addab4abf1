import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { colors } from '../../../shared/constants/theme';

interface NoEventsProps {
  roadName: string;
  isLive: boolean;
  hasFeedStopped: boolean;
}

/** Green, and says that the road is clear, only when the data is current. */
export function NoEvents({ roadName, isLive, hasFeedStopped }: NoEventsProps): ReactElement {
  const { t } = useTranslation();
  const message = t(isLive ? 'events.empty.live' : 'events.empty.cached', { road: roadName });
  return (
    <EmptyState
      icon="road-variant"
      color={isLive && !hasFeedStopped ? colors.success : colors.textMuted}
      title={t('common.noActiveEvents')}
      message={hasFeedStopped ? t('common.feedStopped') : message}
    />
  );
}

interface NoMatchingEventsProps {
  hiddenCount: number;
  onClearFilter: () => void;
}

export function NoMatchingEvents({
  hiddenCount,
  onClearFilter,
}: NoMatchingEventsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="filter-variant"
      title={t('events.noMatch.title')}
      message={t('events.noMatch.message', { count: hiddenCount })}
    >
      <Button variant="secondary" label={t('events.noMatch.action')} onPress={onClearFilter} />
    </EmptyState>
  );
}
