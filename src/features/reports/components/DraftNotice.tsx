import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseKm } from '../../../domain/formInput';
import { Notice } from '../../../shared/components/Notice';
import { colors } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { ReportDraft } from '../../../store/reportsStore';

/** Names the draft's km, which may be far from the driver and whose field may be out of view. */
export function DraftNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const km = parseKm(useFormContext<ReportDraft>().formState.defaultValues?.km ?? '');
  const message =
    km === null
      ? t('reports.form.draftRestored')
      : t('reports.form.draftRestoredAtKm', { km: formatKm(km) });

  return (
    <Notice
      icon="file-document-edit-outline"
      color={colors.info}
      message={message}
      action={{ label: t('reports.form.discardDraft'), onPress: onDiscard }}
    />
  );
}
