import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import type { RootStackParamList } from '../../../shared/types/navigation';
import { useAppStore } from '../../../store/hooks/useAppStore';
import { NEW_DRAFT_KEY, setDraft } from '../../../store/reportsStore';
import { ReportForm } from '../components/ReportForm';

type ReportScreenProps = NativeStackScreenProps<RootStackParamList, 'Report'>;

export function ReportScreen({ route }: ReportScreenProps): ReactElement {
  const { reports } = useAppStore();
  const [discardCount, setDiscardCount] = useState(0);
  const draftKey = route.params?.failedReportId ?? NEW_DRAFT_KEY;

  function discardDraft(): void {
    setDraft(reports, draftKey, undefined);
    setDiscardCount(discardCount + 1);
  }

  // The key remounts the form, which then starts again from the current position.
  return (
    <ReportForm
      key={`${draftKey}:${discardCount}`}
      draftKey={draftKey}
      onDiscardDraft={discardDraft}
    />
  );
}
