import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../../hooks/usePermissions';
import { useRuntime } from '../../../hooks/useRuntime';
import { Button } from '../../../shared/components/Button';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/constants/theme';

/** Precedes every request for background location after onboarding, as Google Play requires. */
export function LocationDisclosureSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { acceptDisclosure, declineDisclosure } = useRuntime().permissions;
  const isOpen = usePermissions(state => state.isDisclosureOpen);

  if (!isOpen) {
    return null;
  }
  return (
    <Sheet onClose={declineDisclosure}>
      <IconCircle name="map-marker-radius" />
      <Text role="heading" variant="title">
        {t('onboarding.disclosure.title')}
      </Text>
      <Text>{t('onboarding.disclosure.message')}</Text>
      <Text color={colors.textSecondary}>{t('onboarding.disclosure.detail')}</Text>
      <Button label={t('onboarding.disclosure.accept')} onPress={() => void acceptDisclosure()} />
      <Button variant="secondary" label={t('common.notNow')} onPress={declineDisclosure} />
    </Sheet>
  );
}
