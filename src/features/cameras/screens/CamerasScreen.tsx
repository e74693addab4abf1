import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFrameStale } from '../../../domain/cameras';
import { useSettings } from '../../../hooks/useAppStore';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import { LivePill } from '../../../shared/components/LivePill';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { Screen } from '../../../shared/components/Screen';
import { CameraList } from '../components/CameraList';
import { CameraListSkeleton } from '../components/CameraSkeletons';
import { useCameraFeed } from '../hooks/useCameraFeed';

export function CamerasScreen(): ReactElement {
  const { t } = useTranslation();
  const autoRefresh = useSettings(settings => !settings.dataSaver);
  const { feed, status } = useCameraFeed({ autoRefresh });
  const nowMs = useServerNowMs();
  const hasRecentFrame = feed?.cameras.some(
    ({ capturedAt }) => capturedAt !== null && !isFrameStale(capturedAt, nowMs),
  );

  return (
    <Screen
      title={t('cameras.title')}
      status={status}
      headerAccessory={status.isLive && autoRefresh && hasRecentFrame && <LivePill />}
    >
      {feed ? (
        <CameraList feed={feed} status={status} />
      ) : (
        <QueryPlaceholder status={status} skeleton={<CameraListSkeleton />} />
      )}
    </Screen>
  );
}
