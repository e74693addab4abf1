import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationLimitation } from '../../../hooks/usePermissions';
import { useRuntime } from '../../../hooks/useRuntime';
import { RoundButton } from '../../../shared/components/RoundButton';
import { showToast } from '../../../shared/components/Toast';
import type { MapFocus } from '../hooks/useMapCamera';

interface LocateButtonProps {
  focus: MapFocus;
  onFocusChange: (focus: MapFocus) => void;
}

/** From the whole road it goes to the driver, and from anywhere else back to the whole road. */
export function LocateButton({ focus, onFocusChange }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { store, permissions } = useRuntime();
  const locationLimitation = useLocationLimitation();

  function locateDriver(): void {
    const { lastFix } = store.tracking.getState();
    if (locationLimitation) {
      void permissions.resolveLimitation(locationLimitation);
    } else if (lastFix) {
      onFocusChange({ kind: 'point', center: { lat: lastFix.lat, lng: lastFix.lng } });
    } else {
      showToast(t('map.waitingForPosition'), 'crosshairs-question');
    }
  }

  if (focus.kind === 'road') {
    return <RoundButton icon="crosshairs-gps" label={t('map.locate')} onPress={locateDriver} />;
  }
  return (
    <RoundButton
      icon="arrow-expand-all"
      label={t('map.showRoad')}
      onPress={() => onFocusChange({ kind: 'road' })}
    />
  );
}
