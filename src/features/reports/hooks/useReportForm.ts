import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getKmRange } from '../../../domain/formInput';
import { useAppStore } from '../../../hooks/useAppStore';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { useRuntime } from '../../../hooks/useRuntime';
import { findReport, type ReportContent, type ReportDraft } from '../../../store/reportsStore';
import { createReportFormSchema } from '../utils/reportFormSchema';

const EMPTY_DRAFT: ReportDraft = {
  category: 'hazard',
  direction: null,
  km: '',
  text: '',
  photoIds: [],
  contactPhone: '',
};

interface ReportForm {
  form: UseFormReturn<ReportDraft, unknown, ReportContent>;
  origin: 'empty' | 'draft' | 'failed_report';
}

/** A position alone is not worth keeping: the next report is made somewhere else. */
function hasContent({ text, photoIds, contactPhone }: ReportDraft): boolean {
  return text.trim() !== '' || photoIds.length > 0 || contactPhone.trim() !== '';
}

/** Starts from the draft or the failed report that `draftKey` names, and stores each change. */
export function useReportForm(draftKey: string): ReportForm {
  const { t } = useTranslation();
  const { reports } = useAppStore();
  const { saveDraft, discardDraft } = useRuntime().submissions;
  const segments = useStaticDataQuery().data?.segments ?? [];

  function getInitialState(): { origin: ReportForm['origin']; values: ReportDraft } {
    const draft = reports.getState().drafts[draftKey];
    const failedReport = findReport(reports, draftKey);
    if (!failedReport) {
      return draft ? { origin: 'draft', values: draft } : { origin: 'empty', values: EMPTY_DRAFT };
    }
    const { category, direction, text, photoIds } = failedReport;
    const km = failedReport.km?.toString() ?? '';
    const contactPhone = failedReport.contactPhone ?? '';
    return {
      origin: 'failed_report',
      values: draft ?? { category, direction, km, text, photoIds, contactPhone },
    };
  }

  const [initialState] = useState(getInitialState);
  const form = useForm({
    defaultValues: initialState.values,
    resolver: zodResolver(createReportFormSchema(t, getKmRange(segments))),
    mode: 'onTouched',
  });

  const values = useWatch({ control: form.control, compute: (draft: ReportDraft) => draft });
  useEffect(() => {
    if (hasContent(values)) {
      saveDraft(draftKey, values);
    } else {
      discardDraft(draftKey);
    }
  }, [saveDraft, discardDraft, draftKey, values]);

  return { form, origin: initialState.origin };
}
