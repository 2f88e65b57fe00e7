import { createContext, use, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime';
import type { ReminderController, ReminderState } from './reminderController';

const ReminderControllerContext = createContext<ReminderController | null>(null);

interface ReminderProviderProps {
  controller: ReminderController;
  children: ReactNode;
}

/** Provides `controller` and runs its foreground triggers while mounted. */
export function ReminderProvider({ controller, children }: ReminderProviderProps): ReactNode {
  const runtime = useRuntime();
  useEffect(() => controller.start(runtime), [controller, runtime]);
  return <ReminderControllerContext value={controller}>{children}</ReminderControllerContext>;
}

export function useReminderController(): ReminderController {
  const controller = use(ReminderControllerContext);
  if (!controller) throw new Error('useReminderController must be called inside ReminderProvider');
  return controller;
}

export function useReminderState<Value>(selectValue: (state: ReminderState) => Value): Value {
  return useStore(useReminderController().state, selectValue);
}
