import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusSteps } from '../../../shared/components/StatusSteps';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/constants/theme';
import { useSession } from '../../../store/hooks/useAppStore';
import type { StoredReport } from '../../../store/reportsStore';

const STEPS = ['pending', 'received', 'in_progress', 'closed'] as const;

interface ReportProgressProps {
  status: StoredReport['status'];
  color: string;
}

/** The desk's steps, or the reason why the report has not reached them. */
export function ReportProgress({ status, color }: ReportProgressProps): ReactElement | null {
  const { t } = useTranslation();
  const isConnected = useSession(session => session.isConnected);

  switch (status) {
    case 'withdrawn':
      return null;
    case 'sending':
      return (
        <Text variant="caption" color={colors.textMuted}>
          {isConnected ? t('reports.list.sendingOnline') : t('reports.list.sendingOffline')}
        </Text>
      );
    case 'failed':
      return (
        <Text variant="caption" color={color}>
          {t('reports.list.failed')}
        </Text>
      );
    default:
      return (
        <StatusSteps
          labels={STEPS.map(step => t(`reports.status.${step}`))}
          currentIndex={STEPS.indexOf(status)}
          color={color}
        />
      );
  }
}
