import { verifyTimeZoneConversion } from '@halflight/core/time';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { openDatabase } from '../db/database';
import { createLocalStore, type LocalStore } from '../db/localStore';
import { createI18n } from '../i18n/createI18n';
import type { Billing } from '../services/billing';
import type { Services } from '../services/services';
import { createAccountClient, type AccountClient } from '../sync/accountClient';
import { createEnvironment, type Environment } from './environment';
import { readLocalePreferences } from './preferences';
import { createQueryClient } from './queryClient';

/** The long-lived objects that screens and background handlers share. */
export interface Runtime extends AccountClient {
  services: Services;
  store: LocalStore;
  environment: Environment;
  queryClient: QueryClient;
  i18n: i18n;
  billing: Billing;
}

/** Opens and migrates the database and restores the session. Starts no timer and sends no request. */
async function createRuntime(services: Services): Promise<Runtime> {
  verifyTimeZoneConversion();
  const store = createLocalStore(await openDatabase(await services.openSqliteClient()));
  const accountClient = await createAccountClient({ ...services, store });
  const environment = createEnvironment(services, store);
  const { language } = readLocalePreferences(
    store.database,
    environment.state.getState().regionalSettings,
  );

  return {
    ...accountClient,
    services,
    store,
    environment,
    queryClient: createQueryClient(store),
    i18n: createI18n(language),
    billing: services.createBilling(accountClient.apiClient),
  };
}

/** Returns a function that creates the runtime once, and tries again after a failure. */
export function createRuntimeLoader(services: Services): () => Promise<Runtime> {
  let runtimePromise: Promise<Runtime> | null = null;
  return () => {
    runtimePromise ??= createRuntime(services).catch((error: unknown) => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  };
}
