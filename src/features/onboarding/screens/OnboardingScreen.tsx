import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import type { PermissionName } from '../../../shared/services';
import { CallScene } from '../components/illustration/CallScene';
import { CheckpointScene } from '../components/illustration/CheckpointScene';
import { Illustration } from '../components/illustration/Illustration';
import { TrafficScene } from '../components/illustration/TrafficScene';
import { StepActions } from '../components/StepActions';
import { StepDots } from '../components/StepDots';
import { useOnboarding } from '../hooks/useOnboarding';

const SCENES: Record<PermissionName, ComponentType> = {
  location: TrafficScene,
  backgroundLocation: CheckpointScene,
  notifications: CallScene,
};

/** The second card is the disclosure that Google Play requires before its request. */
const MESSAGE_KEYS = {
  location: 'onboarding.location.message',
  backgroundLocation: 'onboarding.disclosure.message',
  notifications: 'onboarding.notifications.message',
} as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const onboarding = useOnboarding();
  const { step, goBack } = onboarding;
  const Scene = SCENES[step];

  useBackButton(goBack ?? (() => BackHandler.exitApp()));

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Illustration>
          <Scene />
        </Illustration>
        <View aria-live="polite" style={styles.texts}>
          <StepDots step={step} />
          <Text role="heading" variant="display">
            {t(`onboarding.${step}.title`)}
          </Text>
          <Text variant="lead" color={colors.textSecondary}>
            {t(MESSAGE_KEYS[step])}
          </Text>
        </View>
        <StepActions onboarding={onboarding} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  texts: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
