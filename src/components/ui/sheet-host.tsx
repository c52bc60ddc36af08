import type { ReactNode } from 'react';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { ToastHost } from './toast';

/** Hosts sheets and toasts. A native modal covers the hosts beneath it, so each route that needs them has its own. */
export function SheetHost({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1">
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
    </View>
  );
}
