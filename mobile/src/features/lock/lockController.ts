import { createContext, use } from 'react';
import * as z from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Database } from '../../db/database';
import { readDeviceValue, type DeviceValue } from '../../db/deviceValueRepository';
import type { AppLifecycleState } from '../../services/appLifecycle';
import type { AuthenticationResult } from '../../services/localAuthentication';
import type { Services } from '../../services/services';

const LOCK_TIMEOUT_MS = 60_000;

/** Not synced, because another device may have no passcode. */
export const LOCK_ON: DeviceValue<boolean> = {
  key: 'lockOn',
  schema: z.boolean(),
  defaultValue: false,
};

export interface LockController {
  isLocked: StoreApi<boolean>;
  /** Prompts the user, and unlocks on success. Concurrent calls share one prompt. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>;
  /** Locks after each timeout in the background, until the returned function is called. */
  start: () => () => void;
}

export function createLockController(
  database: Database,
  { appLifecycle, localAuthentication }: Services,
): LockController {
  const isLocked = createStore(() => readDeviceValue(database, LOCK_ON));
  let backgroundedAt: number | null = null;
  let pendingPrompt: Promise<AuthenticationResult> | null = null;

  function handleLifecycleChange(state: AppLifecycleState): void {
    if (state === 'background') backgroundedAt ??= Date.now();
    if (state !== 'active' || backgroundedAt === null) return;

    const elapsedMs = Date.now() - backgroundedAt;
    backgroundedAt = null;
    // A negative duration means that the clock was set back, which must not bypass the timeout.
    const hasTimedOut = elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
    if (hasTimedOut && readDeviceValue(database, LOCK_ON)) isLocked.setState(true);
  }

  async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
    const result = await localAuthentication.authenticate(promptMessage).finally(() => {
      pendingPrompt = null;
    });
    if (result === 'success') {
      // Android reports the passcode prompt as time in the background, which must not lock again.
      if (backgroundedAt !== null) backgroundedAt = Date.now();
      isLocked.setState(false);
    }
    return result;
  }

  return {
    isLocked,
    authenticate: (promptMessage) => (pendingPrompt ??= showPrompt(promptMessage)),
    start: () => appLifecycle.subscribe(handleLifecycleChange),
  };
}

export const LockControllerContext = createContext<LockController | null>(null);

export function useLockController(): LockController {
  const controller = use(LockControllerContext);
  if (!controller) throw new Error('useLockController must be called inside LockGate');
  return controller;
}

export function useIsLocked(): boolean {
  return useStore(useLockController().isLocked);
}
