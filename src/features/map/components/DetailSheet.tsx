import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StaticData } from '../../../shared/api/types';
import { SheetBackground, SheetHandle } from '../../../shared/components/Sheet';
import { MOTION_DURATION_MS, spacing } from '../../../shared/constants/theme';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import type { MapItem } from '../utils/mapItems';
import { CameraDetails } from './details/CameraDetails';
import { CheckpointDetails } from './details/CheckpointDetails';
import { EventDetails } from './details/EventDetails';
import { ServiceAreaDetails } from './details/ServiceAreaDetails';

const ANIMATION = { duration: MOTION_DURATION_MS };
const HANDLE_HEIGHT_DP = 28;

interface ItemDetailsProps {
  item: MapItem;
  staticData: StaticData;
  onClose: () => void;
}

function ItemDetails({ item: { kind, data }, ...props }: ItemDetailsProps): ReactElement {
  switch (kind) {
    case 'event':
      return <EventDetails event={data} {...props} />;
    case 'checkpoint':
      return <CheckpointDetails checkpoint={data} {...props} />;
    case 'camera':
      return <CameraDetails camera={data} {...props} />;
    case 'serviceArea':
      return <ServiceAreaDetails serviceArea={data} {...props} />;
  }
}

function BackButtonHandler({ onPress }: { onPress: () => void }): null {
  useBackButton(onPress);
  return null;
}

interface DetailSheetProps extends ItemDetailsProps {
  maxHeightDp: number;
  onHeightChange: (heightDp: number) => void;
}

/** Not modal: the map and SOS stay usable above it. */
export function DetailSheet({
  item,
  staticData,
  maxHeightDp,
  onHeightChange,
  onClose,
}: DetailSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      maxDynamicContentSize={maxHeightDp}
      enablePanDownToClose
      onClose={onClose}
    >
      {/* A screen opened from the sheet needs the back button for itself. */}
      {isFocused && <BackButtonHandler onPress={onClose} />}
      <BottomSheetScrollView>
        <View
          onLayout={event => onHeightChange(event.nativeEvent.layout.height + HANDLE_HEIGHT_DP)}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <ItemDetails item={item} staticData={staticData} onClose={onClose} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
