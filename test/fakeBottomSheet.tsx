import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

// The real sheet opens only after native layout events. Playwright covers it.
export function BottomSheetModal({ handleComponent: Handle, children }) {
  return (
    <View>
      <Handle />
      {children}
    </View>
  );
}

export { Fragment as BottomSheetModalProvider, ScrollView as BottomSheetScrollView };
