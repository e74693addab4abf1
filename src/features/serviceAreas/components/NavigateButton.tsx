import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useRuntime';
import type { ServiceArea } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { showToast } from '../../../shared/components/Toast';

/** Hands the service area to the phone's maps app. */
export function NavigateButton({ serviceArea }: { serviceArea: ServiceArea }): ReactElement {
  const { t } = useTranslation();
  const { linking, logger } = useServices();

  async function openNavigation(): Promise<void> {
    const { name, lat, lng } = serviceArea;
    try {
      await linking.openNavigation({ name, lat, lng });
    } catch (error) {
      logger.warn(`Cannot open navigation to service area "${serviceArea.id}"`, error);
      showToast(t('serviceAreas.noMapsApp'), 'map-marker-off-outline');
    }
  }

  return (
    <Button
      icon="navigation-variant"
      label={t('serviceAreas.navigate')}
      onPress={() => void openNavigation()}
    />
  );
}
