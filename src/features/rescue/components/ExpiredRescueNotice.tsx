import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../hooks/useRuntime';
import { Notice } from '../../../shared/components/Notice';
import { colors } from '../../../shared/constants/theme';
import type { StoredRescue } from '../../../store/rescueStore';
import { useRescueReference } from '../hooks/useRescueReference';

export function ExpiredRescueNotice({ request }: { request: StoredRescue }): ReactElement {
  const { t } = useTranslation();
  const { submissions } = useRuntime();
  return (
    <Notice
      icon="history"
      color={colors.info}
      message={t('rescue.expired.message', { reference: useRescueReference(request) })}
      action={{ label: t('rescue.expired.hide'), onPress: submissions.dismissExpiredRescue }}
    />
  );
}
