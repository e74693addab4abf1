import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { spacing } from '../../../shared/constants/theme';

export function RequestActions({ onEdit }: { onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { submissions } = useRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('rescue.edit')}
        onPress={onEdit}
        style={styles.action}
      />
      <Button
        variant="plain"
        label={t('rescue.cancellation.action')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.action}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('rescue.cancellation.title')}
          message={t('rescue.cancellation.message')}
          confirmLabel={t('rescue.cancellation.confirm')}
          cancelLabel={t('rescue.cancellation.keep')}
          onConfirm={submissions.cancelRescue}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
