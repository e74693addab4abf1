import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useRescue } from '../../../hooks/useRescue';
import { FormScreen } from '../../../shared/components/FormScreen';
import { spacing } from '../../../shared/constants/theme';
import type { RescueDetails } from '../../../store/rescueStore';
import type { RescueFormValues } from '../utils/rescueFormSchemas';
import { EmergencyCallButton } from './EmergencyCallButton';
import { ExpiredRescueNotice } from './ExpiredRescueNotice';
import { RESCUE_BUTTON_HEIGHTS_DP, RescueButton } from './RescueButton';
import { RescueConfirmSheet } from './RescueConfirmSheet';
import { RescueFields, type RescueFieldsProps } from './RescueFields';

/** What the bar takes from the form's height, with the footer's gap. */
const BAR_SPACE_DP = RESCUE_BUTTON_HEIGHTS_DP.bar + spacing.sm;

interface NewRescueStepProps extends RescueFieldsProps {
  onSubmit: (details: RescueDetails) => void;
}

/** The button is round when it fits below the fields, and otherwise a bar in the footer. */
export function NewRescueStep({ onSubmit, ...fieldsProps }: NewRescueStepProps): ReactElement {
  const { t } = useTranslation();
  const { handleSubmit } = useFormContext<RescueFormValues>();
  const expiredRequest = useRescue(state => state.expiredRequest);
  const [valuesToConfirm, setValuesToConfirm] = useState<RescueFormValues | null>(null);
  const [isButtonRound, setIsButtonRound] = useState(false);

  function selectButtonShape({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const freeHeightDp = layout.height + (isButtonRound ? 0 : BAR_SPACE_DP);
    setIsButtonRound(freeHeightDp >= RESCUE_BUTTON_HEIGHTS_DP.round);
  }

  function openConfirmation(values: RescueFormValues): void {
    Keyboard.dismiss();
    setValuesToConfirm(values);
  }

  const submitForm = (): void => void handleSubmit(openConfirmation)();
  const footer = (
    <>
      {!isButtonRound && <RescueButton shape="bar" onPress={submitForm} />}
      <EmergencyCallButton />
    </>
  );

  return (
    <FormScreen title={t('rescue.title')} footer={footer}>
      {expiredRequest && <ExpiredRescueNotice request={expiredRequest} />}
      <RescueFields {...fieldsProps} />
      <View onLayout={selectButtonShape} style={styles.freeArea}>
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          {isButtonRound && <RescueButton shape="round" onPress={submitForm} />}
        </View>
      </View>
      {valuesToConfirm && (
        <RescueConfirmSheet
          {...fieldsProps}
          values={valuesToConfirm}
          onConfirm={onSubmit}
          onCancel={() => setValuesToConfirm(null)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // Its content is positioned absolutely, so that its height is what the fields leave.
  freeArea: { flexGrow: 1, marginBottom: -spacing.lg },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
