import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../constants/theme';
import type { QueryStatus } from '../types/queryStatus';

/** The `refreshControl` of a list. Android clones this element, so it cannot be a wrapper component. */
export function renderRefreshControl(
  status: Pick<QueryStatus, 'isRefreshing' | 'refresh'>,
): ReactElement<RefreshControlProps> {
  return (
    <RefreshControl
      refreshing={status.isRefreshing}
      onRefresh={status.refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
