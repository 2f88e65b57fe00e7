import { LIMITS } from '@halflight/core/records';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Column,
  createThemedStyles,
  FieldError,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  Text,
  Touchable,
  useTheme,
} from '../../design';
import { getMoodIcon, type RatingScale } from './ratings';
import type { CheckInValues } from './useCheckInForm';

const RATINGS = [1, 2, 3, 4, 5] as const;

interface RatingFieldProps {
  control: Control<CheckInValues>;
  scale: RatingScale;
}

export function RatingField({ control, scale }: RatingFieldProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const { colors } = useTheme();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: scale });
  const label = t(`${scale}.label`);
  const selectedRating = RATINGS.find((rating) => rating === field.value);

  return (
    <Column gap="sm">
      <Row wrap justify="space-between" gap="sm">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="secondary">
          {t(selectedRating ? `${scale}.rating${selectedRating}` : `${scale}.range`)}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={label} gap="sm">
        {RATINGS.map((rating) => {
          const isSelected = rating === selectedRating;
          const color = isSelected ? colors.onAccent : colors.secondary;
          const Icon = scale === 'mood' ? getMoodIcon(rating) : undefined;
          const description = t(`${scale}.rating${rating}`);
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-label={t('ratingOption', {
                scale: label,
                rating,
                max: LIMITS.rating.max,
                description,
              })}
              aria-checked={isSelected}
              onPress={() => field.onChange(rating)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              {Icon ? (
                <Icon size={24} color={color} />
              ) : (
                <Text variant="bodyStrong" style={{ color }}>
                  {rating}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
