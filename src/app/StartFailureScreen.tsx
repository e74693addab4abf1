import type { ReactElement } from 'react';

import { RESOURCES } from '../i18n';
import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';
import { colors } from '../shared/constants/theme';
import type { LocaleService } from '../shared/services';
import { selectLanguage } from '../shared/types/language';

interface StartFailureScreenProps {
  locale: LocaleService;
  onRetry: () => void;
}

/** It uses the phone's language, because the settings and i18next belong to the runtime. */
export function StartFailureScreen({ locale, onRetry }: StartFailureScreenProps): ReactElement {
  const { common, startFailure } = RESOURCES[selectLanguage(locale.getLanguageCodes())].translation;
  return (
    <EmptyState
      icon="alert-circle-outline"
      color={colors.warning}
      title={startFailure.title}
      message={startFailure.message}
    >
      <Button icon="refresh" label={common.retry} onPress={onRetry} />
    </EmptyState>
  );
}
