import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedEvents } from '../../../hooks/usePlannedEvents';
import { Notice } from '../../../shared/components/Notice';

/** Nothing unless a fetch has failed and left the planned events missing or out of date. */
export function PlannedEventsFailure({ planned }: { planned: PlannedEvents }): ReactElement | null {
  const { t } = useTranslation();
  if (planned.isCurrent || !planned.query.isError) {
    return null;
  }
  const retry = { label: t('common.retry'), onPress: () => void planned.query.refetch() };
  return <Notice message={t('events.plannedFailed')} action={retry} />;
}
