import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommuteSummary } from '../../../hooks/useCommute';
import { useCommuteDetails } from '../hooks/useCommuteDetails';
import { CommuteCard } from './CommuteCard';

/** The commute on another screen. It opens My commute. */
export function CommuteLinkCard({ commute }: { commute: CommuteSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = useCommuteDetails(commute);
  return (
    <CommuteCard
      commute={commute}
      heading={t('commute.title')}
      details={details}
      onPress={() => navigation.navigate('Commute')}
    />
  );
}
