import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Column, FieldError, Row, Text, TextField } from '../../design';
import { useWorkoutTypeLabel } from './useWorkoutTypeLabel';
import { getWorkoutIcon } from './workoutIcons';

interface WorkoutTypeFieldProps {
  knownTypes: readonly string[];
  /** One of `knownTypes`, or the text of a new type. */
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
}

export function WorkoutTypeField({
  knownTypes,
  value,
  onChange,
  error,
}: WorkoutTypeFieldProps): ReactNode {
  const { t } = useTranslation('workouts');
  const getWorkoutTypeLabel = useWorkoutTypeLabel();
  const [isCustom, setIsCustom] = useState(false);

  function selectKnownType(type: string): void {
    setIsCustom(false);
    onChange(type);
  }

  function selectCustomType(): void {
    if (!isCustom) onChange('');
    setIsCustom(true);
  }

  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{t('type')}</Text>
      <Row role="radiogroup" aria-label={t('type')} wrap gap="sm">
        {knownTypes.map((type) => (
          <Chip
            key={type}
            role="radio"
            icon={getWorkoutIcon(type)}
            label={getWorkoutTypeLabel(type)}
            isSelected={!isCustom && type === value}
            onPress={() => selectKnownType(type)}
          />
        ))}
        <Chip
          role="radio"
          icon={Plus}
          label={t('otherType')}
          isSelected={isCustom}
          onPress={selectCustomType}
        />
      </Row>
      {isCustom ? (
        <TextField
          autoFocus
          label={t('customType')}
          value={value}
          onChangeText={onChange}
          error={error}
        />
      ) : (
        <FieldError message={error} />
      )}
    </Column>
  );
}
