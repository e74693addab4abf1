import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import type { RootStackParamList } from '../../../shared/types/navigation';
import { NEW_DRAFT_KEY } from '../../../store/reportsStore';
import { ReportForm } from '../components/ReportForm';

type ReportScreenProps = NativeStackScreenProps<RootStackParamList, 'Report'>;

export function ReportScreen({ route }: ReportScreenProps): ReactElement {
  const { submissions } = useRuntime();
  const [discardCount, setDiscardCount] = useState(0);
  const draftKey = route.params?.failedReportId ?? NEW_DRAFT_KEY;

  function discardDraft(): void {
    submissions.discardDraft(draftKey);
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
