import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { Screen } from '../../../shared/components/Screen';
import { SkeletonCards } from '../../../shared/components/Skeleton';
import { CommutePicker } from '../components/CommutePicker';

export function CommutePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const staticDataQuery = useStaticDataQuery();
  const status = useQueryStatus([staticDataQuery]);

  if (staticDataQuery.data) {
    return <CommutePicker segments={staticDataQuery.data.segments} />;
  }
  return (
    <Screen title={t('commute.pickerTitle')}>
      <QueryPlaceholder status={status} skeleton={<SkeletonCards count={8} />} />
    </Screen>
  );
}
