import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreshness } from '../../../hooks/useFreshness';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { colors } from '../../../shared/constants/theme';
import { formatFreshnessProblem } from '../utils/freshnessText';

interface NoEventsProps {
  roadName: string;
  /** The number of active events that the filters hide. */
  hiddenCount: number;
  /** A row above the planned events, instead of a whole screen. */
  isCompact?: boolean;
  onClearFilter: () => void;
}

interface EmptyContent {
  icon: IconName;
  color: string;
  title: string;
  message: string;
}

/** It says that there are no events only while the data is recent, and is green only when live. */
function useEmptyContent({ roadName, hiddenCount }: NoEventsProps): EmptyContent {
  const { t } = useTranslation();
  const { events: state } = useFreshness();
  const problem = formatFreshnessProblem(state, t);

  if (problem !== undefined) {
    return {
      icon: 'help',
      color: colors.textMuted,
      title: t('common.eventsUnknown'),
      message: problem,
    };
  }
  if (hiddenCount > 0) {
    const message = t('events.noMatch.message', { count: hiddenCount });
    return {
      icon: 'filter-variant',
      color: colors.accent,
      title: t('events.noMatch.title'),
      message,
    };
  }
  return {
    icon: 'road-variant',
    color: state === 'live' ? colors.success : colors.textMuted,
    title: t('common.noActiveEvents'),
    message: t(state === 'live' ? 'events.empty.live' : 'events.empty.cached', { road: roadName }),
  };
}

export function NoEvents(props: NoEventsProps): ReactElement {
  const { t } = useTranslation();
  const content = useEmptyContent(props);
  const clearFilter = props.hiddenCount > 0 ? props.onClearFilter : undefined;

  if (props.isCompact) {
    const { icon, color, title, message } = content;
    return (
      <RowGroup>
        <ListRow
          icon={icon}
          iconColor={color}
          title={title}
          subtitle={message}
          onPress={clearFilter}
        />
      </RowGroup>
    );
  }
  return (
    <EmptyState {...content}>
      {clearFilter && (
        <Button variant="secondary" label={t('events.noMatch.action')} onPress={clearFilter} />
      )}
    </EmptyState>
  );
}
