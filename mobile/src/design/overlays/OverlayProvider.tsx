import { PortalProvider } from '@gorhom/portal';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Column } from '../components/Layout';
import { ConfirmationHost } from './ConfirmationHost';
import { createOverlayStore, OverlayStoreContext } from './overlayStore';
import { ToastHost } from './ToastHost';

/** Renders sheets and toasts in the React tree, so that the lock screen can cover them. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createOverlayStore);
  const hasOpenSheet = useStore(store, (state) => state.openSheetCount > 0);
  return (
    <OverlayStoreContext value={store}>
      <PortalProvider>
        <Column fill collapsable={false} aria-hidden={hasOpenSheet}>
          {children}
        </Column>
        <ToastHost />
        <ConfirmationHost />
      </PortalProvider>
    </OverlayStoreContext>
  );
}
