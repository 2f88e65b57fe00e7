import type { TimeOfDay } from '@halflight/core/time';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FieldError, IconButton, Row } from '../../design';
import { TimeField } from '../forms';

interface TimesOfDayFieldsProps {
  value: readonly TimeOfDay[];
  error: string | undefined;
  onChange: (timesOfDay: TimeOfDay[]) => void;
}

export function TimesOfDayFields({ value, error, onChange }: TimesOfDayFieldsProps): ReactNode {
  const { t } = useTranslation('protocolEditor');
  return (
    <Column gap="sm">
      {value.map((time, index) => (
        <Row key={index} gap="xs">
          <Column fill>
            <TimeField
              label={t('stage.numberedTime', { number: index + 1 })}
              value={time}
              onChange={(newTime) => onChange(value.with(index, newTime))}
            />
          </Column>
          <IconButton
            icon={X}
            variant="plain"
            label={t('stage.removeTime', { number: index + 1 })}
            onPress={() => onChange(value.toSpliced(index, 1))}
          />
        </Row>
      ))}
      <FieldError message={error} />
    </Column>
  );
}
