import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusSteps } from '../../../shared/components/StatusSteps';
import { Text } from '../../../shared/components/Text';
import type { StoredReport } from '../../../store/reportsStore';

const STEPS = ['pending', 'received', 'in_progress', 'closed'] as const;

interface ReportProgressProps {
  status: StoredReport['status'];
  color: string;
}

/** The desk's steps while it has the report, or the reason why it does not. */
export function ReportProgress({ status, color }: ReportProgressProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'sending' || status === 'withdrawn' || status === 'unknown') {
    return null;
  }
  if (status === 'failed') {
    return (
      <Text variant="caption" color={color}>
        {t('reports.list.failed')}
      </Text>
    );
  }
  return (
    <StatusSteps
      labels={STEPS.map(step => t(`reports.status.${step}`))}
      currentIndex={STEPS.indexOf(status)}
      color={color}
    />
  );
}
