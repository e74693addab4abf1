import {
  type ComponentProps,
  createContext,
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import { getRevealingScrollOffset } from '../utils/scrollOffset';
import { Screen, screenContentStyle } from './Screen';

interface FormScroller {
  /** Scrolls `field` into view once. */
  revealField: (field: View | null) => void;
  /** Keeps `field` in view through changes of the layout, until it is replaced by null. */
  setFocusedField: (field: View | null) => void;
}

export const FormScrollerContext = createContext<FormScroller | null>(null);

/** Keeps the focused field, with its label and error, inside the visible area. */
function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const scroller = useMemo((): FormScroller => {
    function revealField(field: View | null): void {
      if (field && contentRef.current) {
        field.measureLayout(contentRef.current, (_left, top, _width, height) => {
          const y = getRevealingScrollOffset({ top, height }, viewportRef.current);
          scrollRef.current?.scrollTo({ y, animated: false });
        });
      }
    }

    function setFocusedField(field: View | null): void {
      focusedFieldRef.current = field;
      revealField(field);
    }

    return { revealField, setFocusedField };
  }, []);

  const revealFocusedField = (): void => scroller.revealField(focusedFieldRef.current);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={screenContentStyle}>
        <FormScrollerContext value={scroller}>{children}</FormScrollerContext>
      </View>
    </ScrollView>
  );
}

/**
 * A scrolling `Screen` that ends above the keyboard, footer included.
 * Edge-to-edge Android does not resize the window, so both platforms need the padding.
 */
export function FormScreen({ children, ...props }: ComponentProps<typeof Screen>): ReactElement {
  return (
    <KeyboardAvoidingView testID="form-screen" behavior="padding" style={styles.screen}>
      <Screen {...props}>
        <FormScrollView>{children}</FormScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  container: { flexGrow: 1 },
});
