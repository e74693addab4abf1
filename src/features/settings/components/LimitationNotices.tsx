import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../runtime/useRuntime';
import { Notice } from '../../../shared/components/Notice';
import { useAlertLimitations } from '../../../store/hooks/usePermissions';

/** Explains each thing that prevents alerts, with the action that removes it. */
export function LimitationNotices(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useRuntime();
  const limitations = useAlertLimitations();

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
