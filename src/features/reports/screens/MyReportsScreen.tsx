import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useReports } from '../../../hooks/useReports';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStatusFreshness } from '../../../hooks/useStatusFreshness';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import { ReportCard } from '../components/ReportCard';

export function MyReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissions } = useRuntime();
  const reports = useReports(state => state.reports);
  const freshness = useStatusFreshness();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshReports(): Promise<void> {
    setIsRefreshing(true);
    await submissions.refreshReports();
    setIsRefreshing(false);
  }

  const hasReportAtDesk = reports.some(report => report.statusUpdatedAt !== null);

  return (
    <Screen
      title={t('reports.list.title')}
      status={hasReportAtDesk ? freshness : undefined}
      footer={
        <Button
          label={t('reports.list.newReport')}
          icon="plus"
          onPress={() => navigation.navigate('Report')}
        />
      }
    >
      <FlatList
        data={reports}
        keyExtractor={report => report.id}
        renderItem={({ item }) => <ReportCard report={item} />}
        contentContainerStyle={screenContentStyle}
        refreshControl={renderRefreshControl({
          isRefreshing,
          refresh: () => void refreshReports(),
        })}
        ListEmptyComponent={
          <EmptyState
            icon="message-alert-outline"
            title={t('reports.list.emptyTitle')}
            message={t('reports.list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
