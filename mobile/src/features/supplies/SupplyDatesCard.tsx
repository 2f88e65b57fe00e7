import type { LocalDate } from '@halflight/core/time';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, Row, spacing } from '../../design';
import { useToday } from '../../runtime';
import { DateField } from '../forms';
import type { SupplyFormControl } from './supplyForm';

interface SupplyDatesCardProps {
  control: SupplyFormControl;
  supplyCount: number;
  /** Rendered under the opened date. */
  children?: ReactNode;
}

export function SupplyDatesCard({
  control,
  supplyCount,
  children,
}: SupplyDatesCardProps): ReactNode {
  const { t } = useTranslation('supplies');
  const today = useToday();
  const kind = useWatch({ control, name: 'kind' });

  return (
    <Card>
      {kind !== 'singleUsePen' && (
        <>
          <OptionalDateField
            control={control}
            name="openedDate"
            hint={t('form.openedDateHint', { count: supplyCount })}
            maximumDate={today}
          />
          {children}
        </>
      )}
      <OptionalDateField
        control={control}
        name="discardDate"
        hint={t('form.discardDateHint', { count: supplyCount })}
      />
    </Card>
  );
}

interface OptionalDateFieldProps {
  control: SupplyFormControl;
  name: 'openedDate' | 'discardDate';
  hint: string;
  maximumDate?: LocalDate;
}

function OptionalDateField({ control, name, ...dateProps }: OptionalDateFieldProps): ReactNode {
  const { t } = useTranslation('supplies');
  const { field, fieldState } = useController({ control, name });
  return (
    <Row gap="sm" align="flex-start">
      <Column fill>
        <DateField
          {...dateProps}
          label={t(`form.${name}`)}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      </Column>
      {field.value !== null && (
        <Column style={styles.clearButton}>
          <IconButton
            icon={X}
            variant="inset"
            label={t(`form.clear.${name}`)}
            onPress={() => field.onChange(null)}
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ clearButton: { marginTop: spacing.sm } });
