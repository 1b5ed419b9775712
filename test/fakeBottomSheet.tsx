import { Portal, PortalProvider } from '@gorhom/portal';
import { ScrollView, View } from 'react-native';

// The real sheet opens only after native layout events. Playwright covers it.
export function BottomSheetModal({ handleComponent: Handle, children }) {
  return (
    <Portal>
      <View>
        <Handle />
        {children}
      </View>
    </Portal>
  );
}

export { PortalProvider as BottomSheetModalProvider, ScrollView as BottomSheetScrollView };
