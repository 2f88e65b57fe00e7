import { getToday, type Clock, type LocalDate } from '@halflight/core/time';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { RegionalSettings } from '../services/deviceSettings';
import { useRuntime, useServices } from './runtimeContext';

/** Updates every minute, on resume, on a zone change and after each write or pull. */
export function useClock(): Clock {
  return useStore(useRuntime().environment.state, (state) => state.clock);
}

export function useToday(): LocalDate {
  return useStore(useRuntime().environment.state, (state) => getToday(state.clock));
}

export function useRegionalSettings(): RegionalSettings {
  return useStore(useRuntime().environment.state, (state) => state.regionalSettings);
}

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
