import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../../hooks/useAppStore';
import { useAlertLimitations } from '../../../hooks/usePermissions';
import { Notice } from '../../../shared/components/Notice';
import { colors } from '../../../shared/constants/theme';

/** Says whether the app must be opened before a trip. A limitation has a notice of its own. */
export function AutomaticStartNote(): ReactElement | null {
  const { t } = useTranslation();
  const backgroundAlerts = useSettings(settings => settings.backgroundAlerts);
  const automaticStart = useSettings(settings => settings.automaticStart);
  const hasLimitation = useAlertLimitations().length > 0;

  if (!backgroundAlerts || (automaticStart && hasLimitation)) {
    return null;
  }
  const message = t(automaticStart ? 'settings.automaticStartNote' : 'settings.openBeforeTrip');
  return <Notice icon="steering" color={colors.accent} message={message} />;
}
