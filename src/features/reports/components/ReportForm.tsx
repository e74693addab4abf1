import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countCodePoints, normalizeText } from '../../../domain/formInput';
import { useRuntime } from '../../../hooks/useRuntime';
import { Button } from '../../../shared/components/Button';
import { FormScreen } from '../../../shared/components/FormScreen';
import { Notice } from '../../../shared/components/Notice';
import { TextField } from '../../../shared/components/TextField';
import { colors } from '../../../shared/constants/theme';
import type { RootStackParamList } from '../../../shared/types/navigation';
import type { ReportContent, ReportDraft } from '../../../store/reportsStore';
import { MAX_TEXT_LENGTH } from '../constants';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { useReportForm } from '../hooks/useReportForm';
import { CategoryField } from './CategoryField';
import { DraftNotice } from './DraftNotice';
import { LocationFields } from './LocationFields';
import { PhotoField } from './PhotoField';
import { PresetField } from './PresetField';

interface ReportFormProps {
  draftKey: string;
  onDiscardDraft: () => void;
}

export function ReportForm({ draftKey, onDiscardDraft }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { submissions } = useRuntime();
  const { form, origin } = useReportForm(draftKey);
  const picker = usePhotoPicker();
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;
  const textLength = countCodePoints(normalizeText(form.watch('text')));

  async function submitReport(content: ReportContent): Promise<void> {
    if (await submissions.submitReport(content, draftKey)) {
      navigation.popTo('MyReports');
    } else {
      form.setError('root', { message: t('reports.errors.notSaved') });
    }
  }

  const saveError = errors.root?.message;
  const footer = (
    <>
      {saveError !== undefined && <Notice color={colors.error} message={saveError} />}
      <Button
        label={t('reports.form.send')}
        icon="send"
        disabled={picker.state.status === 'picking'}
        isBusy={isSubmitting || isSubmitSuccessful}
        onPress={() => void form.handleSubmit(submitReport)()}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen title={t('reports.form.title')} footer={footer}>
        {origin === 'draft' && <DraftNotice onDiscard={onDiscardDraft} />}
        <PresetField />
        <CategoryField />
        <LocationFields shouldPrefill={origin === 'empty'} />
        <TextField<ReportDraft>
          name="text"
          label={t('reports.form.text')}
          placeholder={t('reports.form.textPlaceholder')}
          counter={`${textLength} / ${MAX_TEXT_LENGTH}`}
          multiline
        />
        <PhotoField picker={picker} />
        <TextField<ReportDraft>
          name="contactPhone"
          label={t('reports.form.contactPhone')}
          placeholder={t('reports.form.contactPhonePlaceholder')}
          inputMode="tel"
          autoComplete="tel"
        />
      </FormScreen>
    </FormProvider>
  );
}
