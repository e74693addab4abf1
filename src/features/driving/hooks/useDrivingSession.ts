import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useTracking } from '../../../hooks/useAppStore';
import { useRuntime, useServices } from '../../../hooks/useRuntime';
import { showToast } from '../../../shared/components/Toast';
import { useIsLocationOff } from './useIsLocationOff';
import { useIsSignalLost } from './useIsSignalLost';

/** Why the driver is no longer tracked on the road. */
function useClosingMessage(): string {
  const { t } = useTranslation();
  const isSignalLost = useIsSignalLost();
  if (useIsLocationOff()) {
    return t('driving.locationOff');
  }
  return t(isSignalLost ? 'driving.positionLost' : 'driving.leftRoad');
}

/** Keeps the screen awake and the polling slow, and closes the display when the road is left. */
export function useDrivingSession(): void {
  const navigation = useNavigation();
  const { keepAwake } = useServices();
  const { setDrivingDisplayOpen } = useRuntime().session;
  const isOnRoad = useTracking(tracking => tracking.position !== null);
  const message = useClosingMessage();
  const closingMessage = isOnRoad ? null : message;

  useEffect(() => {
    keepAwake.activate();
    setDrivingDisplayOpen(true);
    return () => {
      keepAwake.deactivate();
      setDrivingDisplayOpen(false);
    };
  }, [keepAwake, setDrivingDisplayOpen]);

  useEffect(() => {
    if (closingMessage !== null && navigation.isFocused()) {
      showToast(closingMessage, 'exit-to-app');
      navigation.goBack();
    }
  }, [closingMessage, navigation]);
}
