import { idSchema, localDateSchema } from '@halflight/core/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../design';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { DoseForm } from './DoseForm';
import { DoseLogEditor } from './EditDoseScreen';
import { readLogDoseState, type LogDoseParams } from './initialValues';
import { LoggedDosesScreen, MissingDoseScreen } from './UnavailableDoseScreens';
import { useFormContextReader } from './useFormContextReader';

const paramsSchema = z.object({
  doseIds: z
    .string()
    .min(1)
    .transform((text) => [...new Set(text.split(','))])
    .catch([]),
  compoundId: idSchema.nullable().catch(null),
  date: localDateSchema.nullable().catch(null),
});

export function LogDoseScreen(): ReactNode {
  const params = paramsSchema.parse(useLocalSearchParams());
  return <RequestedDoses key={JSON.stringify(params)} params={params} />;
}

function RequestedDoses({ params }: { params: LogDoseParams }): ReactNode {
  const { t } = useTranslation('doseLog');
  const { formatList } = useFormatters();
  const { getCompound } = useCompounds();
  const readFormContext = useFormContextReader();
  // Read once, so that neither saving nor a sync replaces the open form.
  const [{ values, existingLogs, missingDoseCount }] = useState(() =>
    readLogDoseState(readFormContext(), params),
  );
  const [firstLog] = existingLogs;

  if (values.entries.length > 0) {
    const loggedNames = existingLogs.map(({ compoundId }) => getCompound(compoundId).name);
    return (
      <DoseForm
        title={t(values.entries.length > 1 ? 'groupTitle' : 'title')}
        defaultValues={values}
      >
        {firstLog && (
          <Banner
            tone="success"
            isAlert
            message={t('opening.someLogged', { compounds: formatList(loggedNames) })}
          />
        )}
        {missingDoseCount > 0 && (
          <Banner message={t('opening.someMissing', { count: missingDoseCount })} />
        )}
      </DoseForm>
    );
  }
  if (!firstLog) return <MissingDoseScreen />;
  if (existingLogs.length > 1)
    return <LoggedDosesScreen logIds={existingLogs.map(({ id }) => id)} />;
  return (
    <DoseLogEditor logId={firstLog.id}>
      <Banner tone="success" isAlert message={t('opening.alreadyLogged')} />
    </DoseLogEditor>
  );
}
