import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { colors, spacing } from '../../../shared/constants/theme';
import type { Onboarding } from '../hooks/useOnboarding';

/** The buttons of a card, under a notice when the answer needs an explanation. */
export function StepActions({ onboarding }: { onboarding: Onboarding }): ReactElement {
  const { t } = useTranslation();
  const { step, status, isRequesting, goForward } = onboarding;

  if (status === 'granted') {
    return (
      <View style={styles.actions}>
        <Notice
          icon="check-circle"
          color={colors.success}
          message={t(`onboarding.${step}.granted`)}
        />
        <Button label={t('onboarding.continue')} onPress={goForward} />
      </View>
    );
  }
  if (status === 'denied') {
    return (
      <View style={styles.actions}>
        <Button
          label={t(`onboarding.${step}.allow`)}
          isBusy={isRequesting}
          onPress={() => void onboarding.requestPermission()}
        />
        <Button
          variant="plain"
          label={t('common.notNow')}
          disabled={isRequesting}
          onPress={goForward}
        />
      </View>
    );
  }

  const isApproximate = status === 'approximate';
  return (
    <View role="alert" style={styles.actions}>
      <Notice
        message={t(isApproximate ? 'onboarding.approximate' : `onboarding.${step}.blocked`)}
      />
      <Button
        label={t(
          isApproximate ? 'limitations.location_approximate.action' : 'common.openPhoneSettings',
        )}
        onPress={() => void onboarding.resolveStatus()}
      />
      <Button variant="plain" label={t('common.notNow')} onPress={goForward} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
