import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useTracking } from '../../../hooks/useAppStore';
import { useRuntime, useServices } from '../../../hooks/useRuntime';
import { showToast } from '../../../shared/components/Toast';

/** Keeps the screen awake and the polling slow, and closes the display when the road is left. */
export function useDrivingSession(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keepAwake } = useServices();
  const { setDrivingDisplayOpen } = useRuntime().session;
  const isOnRoad = useTracking(tracking => tracking.position !== null);

  useEffect(() => {
    keepAwake.activate();
    setDrivingDisplayOpen(true);
    return () => {
      keepAwake.deactivate();
      setDrivingDisplayOpen(false);
    };
  }, [keepAwake, setDrivingDisplayOpen]);

  useEffect(() => {
    if (!isOnRoad) {
      showToast(t('driving.leftRoad'), 'exit-to-app');
      navigation.goBack();
    }
  }, [isOnRoad, navigation, t]);
}
