import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../hooks/useRuntime';
import { Button } from '../../../shared/components/Button';
import { showToast } from '../../../shared/components/Toast';
import { EMERGENCY_NUMBER } from '../../../shared/constants/emergency';

interface EmergencyCallButtonProps {
  /** Makes it the screen's main action. */
  isUrgent?: boolean;
}

export function EmergencyCallButton({ isUrgent = false }: EmergencyCallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { linking, logger } = useServices();

  async function dialEmergencyNumber(): Promise<void> {
    try {
      await linking.dialNumber(EMERGENCY_NUMBER);
    } catch (error) {
      logger.warn(`Cannot dial ${EMERGENCY_NUMBER}`, error);
      showToast(t('rescue.callFailed', { number: EMERGENCY_NUMBER }), 'phone-alert');
    }
  }

  return (
    <Button
      variant={isUrgent ? 'danger' : 'secondary'}
      icon="phone"
      label={t('rescue.callEmergency')}
      onPress={() => void dialEmergencyNumber()}
      style={isUrgent && styles.urgent}
    />
  );
}

const styles = StyleSheet.create({
  urgent: { minHeight: 72 },
});
