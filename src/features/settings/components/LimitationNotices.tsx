import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertLimitations } from '../../../hooks/usePermissions';
import { useRuntime } from '../../../hooks/useRuntime';
import { Notice } from '../../../shared/components/Notice';
import type { AlertLimitation } from '../../../shared/types/alertLimitation';

/** "Alerts only work while Corsia is open" is untrue while they do not work at all. */
function selectLimitations(limitations: AlertLimitation[]): AlertLimitation[] {
  const isLocationUnavailable =
    limitations.includes('location_denied') || limitations.includes('location_approximate');
  return isLocationUnavailable
    ? limitations.filter(limitation => limitation !== 'background_location_denied')
    : limitations;
}

/** Explains each thing that prevents alerts, with the action that removes it. */
export function LimitationNotices(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useRuntime();
  const limitations = selectLimitations(useAlertLimitations());

  return (
    <>
      {limitations.map(limitation => (
        <Notice
          key={limitation}
          message={t(`limitations.${limitation}.message`)}
          action={{
            label: t(`limitations.${limitation}.action`),
            onPress: () => void permissions.resolveLimitation(limitation),
          }}
        />
      ))}
    </>
  );
}
