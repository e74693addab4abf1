import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRoadLabels } from '../../../hooks/useRoadLabels';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Notice } from '../../../shared/components/Notice';
import { Pill } from '../../../shared/components/Pill';
import { Text } from '../../../shared/components/Text';
import { EVENT_APPEARANCES } from '../../../shared/constants/eventAppearance';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { hasDeferredPhotos, type StoredReport } from '../../../store/reportsStore';
import { CATEGORY_ICONS } from '../constants';
import { PhotoRow } from './PhotoRow';
import { PhotoThumbnail } from './PhotoThumbnail';
import { ReportActions } from './ReportActions';
import { ReportProgress } from './ReportProgress';
import { ReportText } from './ReportText';

const STATUS_APPEARANCES: Record<StoredReport['status'], { color: string; icon?: IconName }> = {
  sending: { color: colors.warning, icon: 'cloud-upload-outline' },
  failed: { color: colors.error, icon: 'alert-circle-outline' },
  pending: { color: colors.accent },
  received: { color: colors.success },
  in_progress: { color: colors.success },
  closed: { color: colors.textSecondary, icon: 'check' },
  unknown: { color: colors.textSecondary },
  withdrawn: { color: colors.textSecondary, icon: 'undo' },
};

function ReportCaption({ report }: { report: StoredReport }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatKm, formatTime } = useFormatter();
  const { formatDirection } = useRoadLabels();
  const nowMs = useServerNowMs();
  const { branch, km, direction, createdAt } = report;

  const parts: string[] = [];
  if (km !== null) {
    parts.push(t('common.km', { km: formatKm(km) }));
  }
  if (direction) {
    parts.push(formatDirection({ branch, direction }));
  } else if (branch) {
    parts.push(t('position.branch', { branch }));
  }
  const isToday = dayjs(createdAt).isSame(nowMs, 'day');
  parts.push(
    isToday
      ? t('reports.list.today', { time: formatTime(createdAt) })
      : formatDay(createdAt, nowMs),
  );
  return (
    <Text variant="caption" color={colors.textMuted}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function ReportCard({ report }: { report: StoredReport }): ReactElement {
  const { t } = useTranslation();
  const { category, subtype, status, text, photoIds } = report;
  const appearance = STATUS_APPEARANCES[status];
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle
          name={subtype ? EVENT_APPEARANCES[subtype].icon : CATEGORY_ICONS[category]}
          size={40}
        />
        <View style={styles.fill}>
          <View style={styles.row}>
            <Text role="heading" variant="rowTitle" style={styles.fill}>
              {t(`reports.category.${category}`)}
            </Text>
            <Pill label={t(`reports.status.${status}`)} {...appearance} />
          </View>
          <ReportCaption report={report} />
        </View>
      </View>
      <ReportText text={text} />
      {photoIds.length > 0 && (
        <PhotoRow>
          {photoIds.map(photoId => (
            <PhotoThumbnail key={photoId} photoId={photoId} photoIds={photoIds} />
          ))}
        </PhotoRow>
      )}
      {hasDeferredPhotos(report) && (
        <Notice icon="cloud-upload-outline" message={t('reports.list.photosDeferred')} />
      )}
      <ReportProgress status={status} color={appearance.color} />
      <ReportActions report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
