import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { useRoadNetwork } from '../../../hooks/useRoadNetwork';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  findReport,
  type ReportContent,
  type ReportDraft,
  type StoredReport,
} from '../../../store/reportsStore';
import { createReportFormSchema } from '../utils/reportFormSchema';

const EMPTY_DRAFT: ReportDraft = {
  category: 'hazard',
  subtype: null,
  line: null,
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

function convertToDraft(report: StoredReport): ReportDraft {
  const { category, subtype, branch, direction, km, text, photoIds, contactPhone } = report;
  return {
    category,
    subtype,
    line: km === null ? null : { branch },
    direction,
    km: km?.toString() ?? '',
    text,
    photoIds,
    contactPhone: contactPhone ?? '',
  };
}

/** Starts from the draft or the failed report that `draftKey` names, and stores each change. */
export function useReportForm(draftKey: string): ReportForm {
  const { t } = useTranslation();
  const { reports } = useAppStore();
  const { saveDraft, discardDraft } = useRuntime().submissions;
  const network = useRoadNetwork();

  function getInitialState(): { origin: ReportForm['origin']; values: ReportDraft } {
    const draft = reports.getState().drafts[draftKey];
    const failedReport = findReport(reports, draftKey);
    if (failedReport) {
      return { origin: 'failed_report', values: draft ?? convertToDraft(failedReport) };
    }
    return draft ? { origin: 'draft', values: draft } : { origin: 'empty', values: EMPTY_DRAFT };
  }

  const [{ origin, values: defaultValues }] = useState(getInitialState);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createReportFormSchema(t, network)),
    mode: 'onTouched',
  });

  const values = useWatch({ control: form.control, compute: (draft: ReportDraft) => draft });
  // The GPS prefill leaves its fields clean, so opening the form does not create a draft.
  const hasDriverInput = origin !== 'empty' || Object.keys(form.formState.dirtyFields).length > 0;
  useEffect(() => {
    if (hasDriverInput) {
      saveDraft(draftKey, values);
    } else {
      discardDraft(draftKey);
    }
  }, [saveDraft, discardDraft, draftKey, hasDriverInput, values]);

  return { form, origin };
}
