import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../hooks/useRuntime';
import { Icon } from '../../../shared/components/Icon';
import { Notice } from '../../../shared/components/Notice';
import { Touchable } from '../../../shared/components/Touchable';
import {
  colors,
  MIN_TOUCH_TARGET_DP,
  radii,
  spacing,
  withOpacity,
} from '../../../shared/constants/theme';
import type { PhotoSource } from '../../../shared/services';
import type { ReportDraft } from '../../../store/reportsStore';
import { MAX_PHOTO_COUNT } from '../constants';
import type { PhotoPicker } from '../hooks/usePhotoPicker';
import { PhotoRow } from './PhotoRow';
import { PhotoSourceTile } from './PhotoSourceTile';
import { PhotoThumbnail } from './PhotoThumbnail';

const PHOTO_SOURCES: PhotoSource[] = ['camera', 'gallery'];

export function PhotoField({ picker }: { picker: PhotoPicker }): ReactElement {
  const { t } = useTranslation();
  const { permissions, logger } = useServices();
  const { getValues } = useFormContext<ReportDraft>();
  const { field } = useController<ReportDraft, 'photoIds'>({ name: 'photoIds' });
  const photoIds = field.value;
  const remainingCount = MAX_PHOTO_COUNT - photoIds.length;
  const { state } = picker;

  async function addPhotos(source: PhotoSource): Promise<void> {
    const newPhotoIds = await picker.pickPhotos(source, remainingCount);
    field.onChange([...getValues('photoIds'), ...newPhotoIds]);
  }

  function openSettings(): void {
    permissions
      .openSettings('app')
      .catch((error: unknown) => logger.warn('Cannot open the app settings', error));
  }

  return (
    <>
      <PhotoRow>
        {photoIds.map((photoId, index) => (
          <View key={photoId}>
            <PhotoThumbnail photoId={photoId} photoIds={photoIds} />
            <Touchable
              aria-label={t('reports.photos.remove', { number: index + 1 })}
              onPress={() => field.onChange(photoIds.filter(id => id !== photoId))}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={18} />
              </View>
            </Touchable>
          </View>
        ))}
        {remainingCount > 0 &&
          PHOTO_SOURCES.map(source => (
            <PhotoSourceTile
              key={source}
              source={source}
              activeSource={state.status === 'picking' ? state.source : null}
              onPress={() => void addPhotos(source)}
            />
          ))}
      </PhotoRow>
      {state.status === 'failed' && <Notice message={t('reports.photos.failed')} />}
      {state.status === 'permission_denied' && (
        <Notice
          message={t(`reports.photos.denied.${state.source}`)}
          action={{ label: t('common.openPhoneSettings'), onPress: openSettings }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: withOpacity(colors.black, 0.75),
  },
});
