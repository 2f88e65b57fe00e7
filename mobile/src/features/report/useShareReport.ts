import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useFormatters,
  useLocalePreferences,
  useRegionalSettings,
  useRuntime,
} from '../../runtime';
import { useBlockingTask } from '../export/useBlockingTask';
import { createReportPdf, type ReportRequest } from './createReportPdf';

interface ReportSharing {
  isBusy: boolean;
  hasFailed: boolean;
  shareReport: (request: ReportRequest) => void;
}

export function useShareReport(): ReportSharing {
  const { i18n } = useTranslation();
  const { store, environment, services } = useRuntime();
  const formatters = useFormatters();
  const { weightUnit } = useLocalePreferences();
  const { firstWeekday } = useRegionalSettings();
  const { isBusy, runTask } = useBlockingTask();
  const [hasFailed, setHasFailed] = useState(false);

  function sharePdf(request: ReportRequest): Promise<void> {
    const clock = environment.readClock();
    return services.fileSystem.sharePdf(
      createReportPdf(store.database, request, {
        i18n,
        formatters,
        clock,
        weightUnit,
        firstWeekday,
      }),
    );
  }

  function shareReport(request: ReportRequest): void {
    setHasFailed(false);
    runTask(() => sharePdf(request)).catch(() => setHasFailed(true));
  }
  return { isBusy, hasFailed, shareReport };
}
