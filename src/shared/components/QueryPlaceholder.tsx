import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import type { QueryStatus } from '../types/queryStatus';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { screenContentStyle } from './Screen';

interface QueryPlaceholderProps {
  status: QueryStatus;
  skeleton: ReactNode;
}

/** What a screen shows until it has data: its skeleton, or the first-load failure with a retry. */
export function QueryPlaceholder({ status, skeleton }: QueryPlaceholderProps): ReactElement {
  const { t } = useTranslation();

  if (status.phase === 'failed') {
    return (
      <ScrollView contentContainerStyle={screenContentStyle}>
        <EmptyState
          icon={status.failureKind === 'server' ? 'server-off' : 'cloud-off-outline'}
          color={colors.warning}
          title={t('common.loadFailed.title')}
          message={t(`common.loadFailed.${status.failureKind}`)}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={status.refresh} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[screenContentStyle, styles.skeleton]}
    >
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, overflow: 'hidden' },
});
