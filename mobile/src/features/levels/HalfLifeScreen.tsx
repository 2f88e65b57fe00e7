import { findBundledCompound } from '@halflight/core/compounds';
import type { Compound } from '@halflight/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Text } from '../../design';
import { useFormatters, useSaveRecords } from '../../runtime';
import { CompoundTile } from '../compounds/CompoundTile';
import { createCompoundWrites } from '../compounds/compoundWrites';
import { formatHalfLife } from '../compounds/formatHalfLife';
import { HalfLifeFields } from '../compounds/HalfLifeFields';
import {
  createHalfLifeValues,
  useHalfLifeSchema,
  type HalfLifeValues,
} from '../compounds/halfLifeForm';
import { useCompounds } from '../compounds/useCompounds';
import { FormScreen } from '../forms';
import { NotFoundScreen } from '../shell/NotFoundScreen';

export function HalfLifeScreen(): ReactNode {
  const { compoundId } = useLocalSearchParams();
  const { compoundsById } = useCompounds();
  const compound = typeof compoundId === 'string' && compoundsById.get(compoundId);
  return compound ? <HalfLifeForm key={compound.id} compound={compound} /> : <NotFoundScreen />;
}

function HalfLifeForm({ compound }: { compound: Compound }): ReactNode {
  const { t } = useTranslation('levels');
  const saveRecords = useSaveRecords();
  const form = useForm({
    resolver: zodResolver(useHalfLifeSchema()),
    defaultValues: createHalfLifeValues(compound, useFormatters()),
  });

  return (
    <FormScreen
      title={t('halfLife.title')}
      form={form}
      submitLabel={t('halfLife.save')}
      onSubmit={(editedCompound) =>
        saveRecords(createCompoundWrites(editedCompound, compound), {
          message: t('halfLife.saved'),
        })
      }
    >
      <Card>
        <Row gap="md">
          <CompoundTile compoundId={compound.id} />
          <Text variant="cardTitle">{compound.name}</Text>
        </Row>
        <HalfLifeFields control={form.control} hoursName="hours" sourceName="source" />
        <Text variant="caption" color="secondary">
          {t('halfLife.explanation')}
        </Text>
      </Card>
      <BundledValueCard compoundId={compound.id} form={form} />
    </FormScreen>
  );
}

interface BundledValueCardProps {
  compoundId: string;
  form: UseFormReturn<HalfLifeValues, unknown, Compound>;
}

/** Offers the bundled half-life while the fields differ from it. */
function BundledValueCard({ compoundId, form }: BundledValueCardProps): ReactNode {
  const { t } = useTranslation('levels');
  const formatters = useFormatters();
  const values = useWatch({ control: form.control });
  const bundledCompound = findBundledCompound(compoundId);
  if (!bundledCompound?.halfLifeHours) return null;
  const { hours, source } = createHalfLifeValues(bundledCompound, formatters);
  if (values.hours === hours && values.source === source) return null;

  function applyBundledValue(): void {
    form.setValue('hours', hours, { shouldDirty: true });
    form.setValue('source', source, { shouldDirty: true });
    form.clearErrors();
  }

  return (
    <Card>
      <Column>
        <Text variant="bodyStrong">
          {t('halfLife.bundled', {
            duration: formatHalfLife(bundledCompound.halfLifeHours, formatters),
          })}
        </Text>
        <Text variant="caption" color="secondary">
          {source}
        </Text>
      </Column>
      <Button
        variant="tinted"
        size="small"
        icon={RotateCcw}
        label={t('halfLife.reset')}
        onPress={applyBundledValue}
      />
    </Card>
  );
}
