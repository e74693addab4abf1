import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Camera } from '../../../../shared/api/types';
import { Icon } from '../../../../shared/components/Icon';
import { Text } from '../../../../shared/components/Text';
import { Touchable } from '../../../../shared/components/Touchable';
import { colors, spacing } from '../../../../shared/constants/theme';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { CameraThumbnail } from './CameraThumbnail';

export function NearestCameraRow({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}
      style={styles.row}
    >
      <CameraThumbnail key={camera.id} camera={camera} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{t('map.event.nearestCamera')}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {`${camera.name} · ${t('common.km', { km: formatKm(camera.km) })}`}
        </Text>
      </View>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 132 },
  texts: { flex: 1 },
});
