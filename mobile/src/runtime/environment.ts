import { isEntity } from '@halflight/core/records';
import { MS_PER_MINUTE, type Clock } from '@halflight/core/time';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { LocalStore } from '../db/localStore';
import type { RegionalSettings } from '../services/deviceSettings';
import type { Services } from '../services/services';

interface EnvironmentState {
  clock: Clock;
  regionalSettings: RegionalSettings;
}

/** The time and the regional settings, as state that screens can subscribe to. */
export interface Environment {
  state: StoreApi<EnvironmentState>;
  /** Returns the exact current time. `state.clock` can be up to a minute old. */
  readClock: () => Clock;
  /** Keeps `state` current until the returned function is called. */
  start: () => () => void;
}

export function createEnvironment(
  { deviceSettings, appLifecycle }: Services,
  store: LocalStore,
): Environment {
  const state = createStore(readState);

  function readState(): EnvironmentState {
    const regionalSettings = deviceSettings.getRegionalSettings();
    return { regionalSettings, clock: { now: Date.now(), timeZone: regionalSettings.timeZone } };
  }

  function refreshState(): void {
    state.setState((previousState) => replaceEqualDeep(previousState, readState()));
  }

  function start(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    // Due times are whole minutes, so every status change and midnight coincides with a refresh.
    function refreshEveryMinute(): void {
      refreshState();
      timer = setTimeout(refreshEveryMinute, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    }
    refreshEveryMinute();

    const unsubscribers = [
      deviceSettings.subscribe(refreshState),
      appLifecycle.subscribe(refreshState),
      // A record saved or pulled a moment ago must not appear to be in the future.
      store.subscribe(({ tableNames }) => {
        if (tableNames.some(isEntity)) refreshState();
      }),
    ];
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { state, readClock: () => readState().clock, start };
}
