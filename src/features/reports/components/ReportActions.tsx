import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../../hooks/useAppStore';
import { useRuntime } from '../../../hooks/useRuntime';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { Text } from '../../../shared/components/Text';
import { showToast } from '../../../shared/components/Toast';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import { hasDeferredPhotos, type StoredReport } from '../../../store/reportsStore';

type DeletionCase = 'unsent' | 'attempted' | 'failed' | 'photosDeferred' | 'pending' | 'delivered';

function getDeletionCase(report: StoredReport): DeletionCase {
  const { status, hasAttemptedUpload } = report;
  if (hasDeferredPhotos(report)) {
    return 'photosDeferred';
  }
  if (status === 'sending') {
    return hasAttemptedUpload ? 'attempted' : 'unsent';
  }
  return status === 'failed' || status === 'pending' ? status : 'delivered';
}

/** The action that the status allows, or else a note on that status, beside Delete. */
export function ReportActions({ report }: { report: StoredReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissions } = useRuntime();
  const [openSheet, setOpenSheet] = useState<'withdraw' | 'delete' | null>(null);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const isConnected = useSession(session => session.isConnected);
  const { status } = report;
  const closeSheet = (): void => setOpenSheet(null);

  async function withdrawReport(): Promise<void> {
    closeSheet();
    setIsWithdrawing(true);
    const result = await submissions.withdrawReport(report.id);
    setIsWithdrawing(false);
    showToast(t(`reports.withdraw.${result}`));
  }

  return (
    <View style={styles.actions}>
      {status === 'pending' && (
        <Button
          variant="secondary"
          label={t('reports.withdraw.action')}
          isBusy={isWithdrawing}
          onPress={() => setOpenSheet('withdraw')}
          style={[styles.button, styles.fill]}
        />
      )}
      {status === 'failed' && (
        <Button
          variant="secondary"
          label={t('reports.list.resend')}
          onPress={() => navigation.navigate('Report', { failedReportId: report.id })}
          style={[styles.button, styles.fill]}
        />
      )}
      {status !== 'pending' && status !== 'failed' && (
        <Text variant="caption" color={colors.textMuted} style={styles.fill}>
          {t(`reports.note.${status === 'sending' && !isConnected ? 'offline' : status}`)}
        </Text>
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
          onConfirm={() => submissions.deleteReport(report.id)}
          onCancel={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { minHeight: MIN_TOUCH_TARGET_DP },
  fill: { flex: 1 },
});
