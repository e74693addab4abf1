import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../shared/components/Toast';
import { useServices } from '../../../shared/services/ServicesContext';
import { useAppStore, useTracking } from '../../../store/hooks/useAppStore';

/** Keeps the screen awake and the polling slow, and closes the display when the road is left. */
export function useDrivingSession(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keepAwake } = useServices();
  const { session } = useAppStore();
  const isOnRoad = useTracking(tracking => tracking.position !== null);

  useEffect(() => {
    keepAwake.activate();
    session.setState({ isDrivingDisplayOpen: true });
    return () => {
      keepAwake.deactivate();
      session.setState({ isDrivingDisplayOpen: false });
    };
  }, [keepAwake, session]);

  useEffect(() => {
    if (!isOnRoad) {
      showToast(t('driving.leftRoad'), 'exit-to-app');
      navigation.goBack();
    }
  }, [isOnRoad, navigation, t]);
}
