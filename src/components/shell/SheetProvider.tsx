import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { SheetContext } from '../../contexts/SheetContext';
import { Stack } from '../common';

/** Renders sheets over its children, and keeps the screen reader out of the children while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  const isCovered = openSheetCount > 0;
  return (
    <SheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <Stack
          $fill
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </Stack>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}
