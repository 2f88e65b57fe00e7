import { createContext, use, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useRegionalSettings, useToday } from './environmentHooks';
import { useLocalePreferences } from './preferenceQueries';
import { useRuntime } from './runtimeContext';

const FormattersContext = createContext<Formatters | null>(null);

export function LocalizationProvider({ children }: { children: ReactNode }): ReactNode {
  const { i18n } = useRuntime();
  const { language, weightUnit } = useLocalePreferences();
  const { locale, uses24HourClock } = useRegionalSettings();
  const today = useToday();
  const formatters = useMemo(
    () => createFormatters(i18n, { language, locale, uses24HourClock, weightUnit, today }),
    [i18n, language, locale, uses24HourClock, weightUnit, today],
  );

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters must be called inside LocalizationProvider');
  return formatters;
}
