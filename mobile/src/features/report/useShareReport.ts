import { useTranslation } from 'react-i18next';
import {
  useFormatters,
  useLocalePreferences,
  useRegionalSettings,
  useRuntime,
} from '../../runtime';
import { createReportPdf, type ReportRequest } from './createReportPdf';

export function useShareReport(): (request: ReportRequest) => Promise<void> {
  const { i18n } = useTranslation();
  const { store, environment, services } = useRuntime();
  const formatters = useFormatters();
  const { weightUnit } = useLocalePreferences();
  const { firstWeekday } = useRegionalSettings();

  return (request) => {
    const clock = environment.readClock();
    const documentEnvironment = { i18n, formatters, clock, weightUnit, firstWeekday };
    return services.fileSystem.sharePdf(
      createReportPdf(store.database, request, documentEnvironment),
    );
  };
}
