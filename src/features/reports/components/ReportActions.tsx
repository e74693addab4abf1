import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { showToast } from '../../../shared/components/Toast';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import type { StoredReport } from '../../../store/reportsStore';

type DeletionCase = 'unsent' | 'attempted' | 'failed' | 'pending' | 'delivered';

function getDeletionCase({ status, hasAttemptedUpload }: StoredReport): DeletionCase {
  if (status === 'sending') {
    return hasAttemptedUpload ? 'attempted' : 'unsent';
  }
  return status === 'failed' || status === 'pending' ? status : 'delivered';
}

export function ReportActions({ report }: { report: StoredReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { operator } = useRuntime();
  const [openSheet, setOpenSheet] = useState<'withdraw' | 'delete' | null>(null);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const closeSheet = (): void => setOpenSheet(null);

  async function withdrawReport(): Promise<void> {
    closeSheet();
    setIsWithdrawing(true);
    const result = await operator.withdrawReport(report.id);
    setIsWithdrawing(false);
    showToast(t(`reports.withdraw.${result}`));
  }

  return (
    <View style={styles.actions}>
      {report.status === 'pending' && (
        <Button
          variant="secondary"
          label={t('reports.withdraw.action')}
          isBusy={isWithdrawing}
          onPress={() => setOpenSheet('withdraw')}
          style={[styles.button, styles.mainButton]}
        />
      )}
      {report.status === 'failed' && (
        <Button
          variant="secondary"
          label={t('reports.list.resend')}
          onPress={() => navigation.navigate('Report', { failedReportId: report.id })}
          style={[styles.button, styles.mainButton]}
        />
      )}
      <Button
        variant="plain"
        label={t('reports.delete.action')}
        onPress={() => setOpenSheet('delete')}
        style={styles.button}
      />
      {openSheet === 'withdraw' && (
        <ConfirmSheet
          title={t('reports.withdraw.title')}
          message={t('reports.withdraw.message')}
          confirmLabel={t('reports.withdraw.confirm')}
          onConfirm={() => void withdrawReport()}
          onCancel={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('reports.delete.title')}
          message={t(`reports.delete.${getDeletionCase(report)}`)}
          confirmLabel={t('reports.delete.confirm')}
          onConfirm={() => operator.deleteReport(report.id)}
          onCancel={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  button: { minHeight: MIN_TOUCH_TARGET_DP },
  mainButton: { flex: 1 },
});
