import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open modal sheet, and returns the function that unregisters it. */
export const SheetHostContext = createContext<(() => () => void) | null>(null);

/** Draws modal sheets above `children`, which screen readers cannot reach while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerSheet}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
