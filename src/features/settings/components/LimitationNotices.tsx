import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertLimitations } from '../../../hooks/usePermissions';
import { useRuntime } from '../../../hooks/useRuntime';
import { Notice } from '../../../shared/components/Notice';
import type { AlertLimitation } from '../../../shared/types/alertLimitation';

const BLOCKING_LIMITATIONS: AlertLimitation[] = [
  'location_denied',
  'location_approximate',
  'location_switched_off',
  'no_road_data',
];
const FOREGROUND_ONLY_LIMITATIONS: AlertLimitation[] = [
  'background_location_denied',
  'background_restricted',
  'background_service_failed',
];

/** "Alerts only work while Corsia is open" is untrue while they do not work at all. */
function selectLimitations(limitations: AlertLimitation[]): AlertLimitation[] {
  const areAlertsOff = limitations.some(limitation => BLOCKING_LIMITATIONS.includes(limitation));
  return areAlertsOff
    ? limitations.filter(limitation => !FOREGROUND_ONLY_LIMITATIONS.includes(limitation))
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
