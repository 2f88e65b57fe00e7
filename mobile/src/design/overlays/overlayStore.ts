import { createContext, use, useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Action } from '../components/Button';

export interface Toast {
  message: string;
  action?: Action;
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null omits the button, for a message that needs no decision. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  openSheetCount: number;
  /** The height of the focused screen's footer, which a toast must not cover. */
  footerHeight: number;
}

type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({
    toast: null,
    confirmation: null,
    openSheetCount: 0,
    footerHeight: 0,
  }));
}

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayStoreContext);
  if (!store) throw new Error('useOverlayStore must be called inside OverlayProvider');
  return store;
}

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): (toast: Toast) => void {
  const store = useOverlayStore();
  return (toast) => store.setState({ toast });
}

/** Returns a function that asks for confirmation and resolves to false on any dismissal. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const store = useOverlayStore();
  return (confirmation) =>
    new Promise((resolve) => {
      store.getState().confirmation?.resolve(false);
      store.setState({ confirmation: { ...confirmation, resolve } });
    });
}

/** Removes the toast and cancels the confirmation when the calling component unmounts. */
export function useDismissOverlaysOnUnmount(): void {
  const store = useOverlayStore();
  useEffect(() => {
    return () => {
      store.getState().confirmation?.resolve(false);
      store.setState({ toast: null, confirmation: null });
    };
  }, [store]);
}
