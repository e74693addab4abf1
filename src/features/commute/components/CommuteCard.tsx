import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CommuteSummary } from '../../../hooks/useCommute';
import { IconButton } from '../../../shared/components/IconButton';
import { SectionBar } from '../../../shared/components/SectionBar';
import { Text } from '../../../shared/components/Text';
import {
  TotalEstimatePill,
  TotalDelayPill,
  TotalMinutes,
} from '../../../shared/components/TravelTotalParts';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { formatRoute } from '../../../shared/utils/formatRoute';
import { useCommuteDetails } from '../hooks/useCommuteDetails';
import { commuteStyles } from './commuteStyles';
import { ReverseCommuteButton } from './ReverseCommuteButton';

export function CommuteCard({ commute }: { commute: CommuteSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const navigation = useNavigation();
  const details = useCommuteDetails(commute);

  return (
    <View style={commuteStyles.frame}>
      <View style={[commuteStyles.row, styles.header]}>
        <Text role="heading" variant="label" color={colors.accent} style={commuteStyles.texts}>
          {t('commute.title')}
        </Text>
        <ReverseCommuteButton />
        <IconButton
          icon="pencil-outline"
          label={t('commute.edit')}
          onPress={() => navigation.navigate('CommutePicker')}
        />
      </View>
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={commuteStyles.texts}>
            <Text variant="button" style={styles.route}>
              {formatRoute(commute.entry, commute.exit)}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {`${formatDistance(commute.endM - commute.startM)} · ${details.join(' · ')}`}
            </Text>
          </View>
          <View style={styles.total}>
            <TotalMinutes total={commute.total} size={38} />
            <TotalDelayPill total={commute.total} />
          </View>
        </View>
        <SectionBar sections={commute.sections} />
        <View style={styles.caveat}>
          <TotalEstimatePill total={commute.total} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  body: {
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  summary: { flexDirection: 'row', gap: spacing.sm },
  route: { fontSize: 20, lineHeight: 26 },
  total: { alignItems: 'flex-end', marginTop: -spacing.xs },
  caveat: { flexDirection: 'row' },
});
