import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TrafficEvent } from '../../../shared/api/types';
import { BASE_SHEET_PROPS } from '../../../shared/components/Sheet';
import { colors, spacing } from '../../../shared/constants/theme';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import type { MapSelection } from '../../../shared/types/navigation';
import type { MapItem } from '../utils/mapItems';
import { CameraSheetContent } from './details/CameraSheetContent';
import { CheckpointSheetContent } from './details/CheckpointSheetContent';
import type { SheetContentProps } from './details/DetailHeader';
import { EventSheetContent } from './details/EventSheetContent';
import { GroupedEvents } from './details/GroupedEvents';
import { ServiceAreaSheetContent } from './details/ServiceAreaSheetContent';

const HANDLE_HEIGHT_DP = 28;

interface ItemContentProps extends SheetContentProps {
  item: MapItem;
}

function ItemContent({ item: { kind, data }, ...props }: ItemContentProps): ReactElement {
  switch (kind) {
    case 'event':
      return <EventSheetContent event={data} {...props} />;
    case 'checkpoint':
      return <CheckpointSheetContent checkpoint={data} {...props} />;
    case 'camera':
      return <CameraSheetContent camera={data} {...props} />;
    case 'serviceArea':
      return <ServiceAreaSheetContent serviceArea={data} {...props} />;
  }
}

function BackButtonHandler({ onPress }: { onPress: () => void }): null {
  useBackButton(onPress);
  return null;
}

interface DetailSheetProps extends ItemContentProps {
  groupedEvents: TrafficEvent[];
  maxHeightDp: number;
  onSelect: (selection: MapSelection) => void;
  onHeightChange: (heightDp: number) => void;
}

/** Not modal: the map and SOS stay usable above it. */
export function DetailSheet({
  item,
  staticData,
  groupedEvents,
  maxHeightDp,
  onSelect,
  onHeightChange,
  onClose,
}: DetailSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <>
      <BottomSheet {...BASE_SHEET_PROPS} maxDynamicContentSize={maxHeightDp} onClose={onClose}>
        {/* A screen opened from the sheet needs the back button for itself. */}
        {isFocused && <BackButtonHandler onPress={onClose} />}
        <BottomSheetScrollView>
          <View
            onLayout={event => onHeightChange(event.nativeEvent.layout.height + HANDLE_HEIGHT_DP)}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <ItemContent item={item} staticData={staticData} onClose={onClose} />
            <GroupedEvents events={groupedEvents} onSelect={onSelect} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      <View style={[styles.bottomInset, { height: insets.bottom }]} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  /** Covers the content that scrolls under the home bar. */
  bottomInset: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
});
