import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEventsAhead } from '../../../domain/events';
import { useTracking } from '../../../hooks/useAppStore';
import type { TrafficEvent } from '../../../shared/api/types';
import { Pill } from '../../../shared/components/Pill';
import { colors } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { TrackingState } from '../../../store/trackingStore';

/** The distance to an event ahead of the driver. It renders only when its text changes. */
export function EventDistance({ event }: { event: TrafficEvent }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();

  function selectLabel({ position, signal }: TrackingState): string | null {
    const [ahead] = position && signal !== 'lost' ? getEventsAhead([event], position) : [];
    if (!ahead) {
      return null;
    }
    return ahead.distanceM === 0 ? t('common.now') : formatDistance(ahead.distanceM);
  }

  const label = useTracking(selectLabel);
  return label === null ? null : <Pill icon="navigation" label={label} color={colors.accent} />;
}
