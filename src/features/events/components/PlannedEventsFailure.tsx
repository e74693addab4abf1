import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedEvents } from '../../../hooks/usePlannedEvents';
import { Notice } from '../../../shared/components/Notice';

export function PlannedEventsFailure({ planned }: { planned: PlannedEvents }): ReactElement | null {
  const { t } = useTranslation();
  if (!planned.hasFailed) {
    return null;
  }
  const retry = { label: t('common.retry'), onPress: planned.retry };
  return <Notice message={t('events.plannedFailed')} action={retry} />;
}
