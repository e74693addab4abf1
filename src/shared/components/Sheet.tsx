import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MOTION_DURATION_MS, radii, spacing, withOpacity } from '../constants/theme';
import { useBackButton } from '../hooks/useBackButton';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { SheetHostContext } from './SheetHost';
import { Touchable } from './Touchable';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

/** The appearance and behaviour of every `BottomSheet`, modal or not. */
export const BASE_SHEET_PROPS = {
  enablePanDownToClose: true,
  // By default a screen reader treats the whole sheet as one slider.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  animationConfigs: { duration: MOTION_DURATION_MS },
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
};

/** A `Touchable` handles the press, so that a double tap does not close the sheet that it opened. */
function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Touchable
        aria-label={t('common.close')}
        onPress={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

interface SheetProps {
  /** Called when the driver drags it down, presses outside it or presses Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal sheet, as tall as its content, that is open while it is mounted.
 * Its content renders outside the navigator, so it cannot call `useNavigation`.
 */
export function Sheet({ onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentRef = useRef<View>(null);
  const registerSheet = useRequiredContext(SheetHostContext, 'SheetHostContext');
  useEffect(registerSheet, [registerSheet]);
  useBackButton(onClose);

  function moveScreenReaderFocus(snapIndex: number): void {
    if (snapIndex >= 0 && contentRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(contentRef.current, 'focus');
    }
  }

  return (
    // Not BottomSheetModal, which stays on screen when it is unmounted before it has opened.
    <Portal>
      <BottomSheet
        {...BASE_SHEET_PROPS}
        backdropComponent={SheetBackdrop}
        topInset={insets.top}
        onChange={moveScreenReaderFocus}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: withOpacity(colors.accent, 0.5),
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
