import { useFormatters, useRuntime, useServices } from '../../runtime';
import type { FormContext } from './initialValues';

/** Returns a function that creates a FormContext with the exact current time. */
export function useFormContextReader(): () => FormContext {
  const { store, environment } = useRuntime();
  const { createId } = useServices();
  const { formatNumber } = useFormatters();
  return () => ({
    database: store.database,
    clock: environment.readClock(),
    createId,
    formatNumber,
  });
}
