import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useRuntime';

/** Draws each `OverlaySheet` above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren) {
  const isSheetOpen = useStore(useStores().openSheetCount, (count) => count > 0);
  return (
    <PortalProvider>
      {/* Flattening and unflattening this view would detach the map. */}
      <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
        {children}
      </View>
    </PortalProvider>
  );
}
