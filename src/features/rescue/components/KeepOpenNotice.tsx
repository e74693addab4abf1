import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canAlertInBackground } from '../../../domain/tracking/locationPolicy';
import { useSettings } from '../../../hooks/useAppStore';
import { usePermissions } from '../../../hooks/usePermissions';
import { Notice } from '../../../shared/components/Notice';
import { colors } from '../../../shared/constants/theme';

/** Without background alerts the system suspends the hidden app, which then receives no status. */
export function KeepOpenNotice(): ReactElement | null {
  const { t } = useTranslation();
  const permissions = usePermissions(state => state.permissions);
  const backgroundAlerts = useSettings(settings => settings.backgroundAlerts);
  const canNotify =
    permissions.notifications === 'granted' &&
    canAlertInBackground({ permissions, backgroundAlerts, isPaused: false });

  return canNotify ? null : (
    <Notice icon="bell-off-outline" color={colors.info} message={t('rescue.wait.keepOpen')} />
  );
}
