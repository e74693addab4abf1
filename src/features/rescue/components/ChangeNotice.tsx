import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { Notice } from '../../../shared/components/Notice';
import { colors } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { StoredRescue } from '../../../store/rescueStore';

function useNoticeProps(request: StoredRescue): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { submissions } = useRuntime();
  const { hasUnsentCancellation, hasUnsentCorrection, hasChangeFailed, correctedAtMs } = request;
  const sendingProps = { icon: 'access-point', color: colors.accent } as const;

  if (hasUnsentCancellation) {
    const action = { label: t('rescue.cancellation.keep'), onPress: submissions.keepRescue };
    return hasChangeFailed
      ? { message: t('rescue.cancellation.failed'), action }
      : { ...sendingProps, message: t('rescue.cancellation.sending') };
  }
  if (hasUnsentCorrection) {
    return hasChangeFailed
      ? { message: t('rescue.correction.failed') }
      : { ...sendingProps, message: t('rescue.correction.sending') };
  }
  if (correctedAtMs !== null) {
    const message = t('rescue.correction.arrived', { time: formatTime(correctedAtMs) });
    return { icon: 'check-circle', color: colors.success, message };
  }
  return null;
}

/** Says whether the driver's latest correction or cancellation has reached the server. */
export function ChangeNotice({ request }: { request: StoredRescue }): ReactElement | null {
  const props = useNoticeProps(request);
  const message = props?.message;

  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return props && <Notice {...props} />;
}
