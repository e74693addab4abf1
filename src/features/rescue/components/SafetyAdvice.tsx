import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { colors } from '../../../shared/constants/theme';

export function SafetyAdvice(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('rescue.wait.title')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon="hazard-lights"
          iconColor={colors.warning}
          title={t('rescue.wait.beVisible')}
          subtitle={t('rescue.wait.barrier')}
        />
      </RowGroup>
    </>
  );
}
