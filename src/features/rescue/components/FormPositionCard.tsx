import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LastKnownPosition } from '../../../hooks/useGpsPosition';
import { useLocationLimitation } from '../../../hooks/usePermissions';
import { useRuntime } from '../../../hooks/useRuntime';
import { colors } from '../../../shared/constants/theme';
import { MINUTE_MS } from '../../../shared/constants/units';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { usePositionText } from '../hooks/usePositionText';
import type { RescueLocation } from '../hooks/useRescueLocation';
import { PositionCard } from './PositionCard';
import { PositionCardLayout } from './PositionCardLayout';

function MissingPositionCard({ onEnter }: { onEnter: () => void }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useRuntime();
  const limitation = useLocationLimitation();
  const enterAction = { label: t('rescue.position.enter'), onPress: onEnter };

  if (!limitation) {
    return (
      <PositionCardLayout
        icon="crosshairs-question"
        color={colors.textSecondary}
        title={t('rescue.position.searching')}
        lines={[t('rescue.position.searchingHint')]}
        actions={[enterAction]}
      />
    );
  }
  const enableAction = {
    label: t('rescue.position.enableLocation'),
    onPress: () => void permissions.resolveLimitation(limitation),
  };
  return (
    <PositionCardLayout
      icon="map-marker-off"
      color={colors.warning}
      title={t('rescue.position.unavailable')}
      lines={[t('rescue.position.unavailableHint')]}
      actions={[enterAction, enableAction]}
    />
  );
}

interface FormPositionCardProps {
  location: RescueLocation;
  onEnter: () => void;
}

function LastKnownPositionCard({
  location,
  lastKnown: { position, ageMs },
  onEnter,
}: FormPositionCardProps & { lastKnown: LastKnownPosition }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const { title, lines } = usePositionText(position, location.direction);
  const age = ageMs < MINUTE_MS ? t('rescue.position.underMinuteAgo') : formatAge(0, ageMs);
  return (
    <PositionCardLayout
      icon="map-marker-alert"
      color={colors.warning}
      title={title}
      lines={[t('rescue.position.lastKnown', { age }), ...lines]}
      actions={[
        { label: t('rescue.position.enter'), onPress: onEnter },
        {
          label: t('rescue.position.useLastKnown'),
          onPress: () => location.selectPosition(position),
        },
      ]}
    />
  );
}

/** The form's position, or else the last known one, or else the reason why there is none. */
export function FormPositionCard({ location, onEnter }: FormPositionCardProps): ReactElement {
  const { position, lastKnown, direction } = location;
  if (position) {
    return <PositionCard position={position} direction={direction} onCorrect={onEnter} />;
  }
  if (lastKnown) {
    return <LastKnownPositionCard location={location} lastKnown={lastKnown} onEnter={onEnter} />;
  }
  return <MissingPositionCard onEnter={onEnter} />;
}
