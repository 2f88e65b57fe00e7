import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Column, FieldError, IconButton, Row, Text } from '../../design';
import { FormTextField } from '../forms';
import type { CheckInForm } from './useCheckInForm';
import { useSideEffectLabel } from './useSideEffectLabel';

const COLLAPSED_TAG_COUNT = 5;

export function SideEffectsField({ checkInForm }: { checkInForm: CheckInForm }): ReactNode {
  const { form, knownSideEffects, addCustomSideEffect } = checkInForm;
  const { t } = useTranslation('checkIn');
  const getSideEffectLabel = useSideEffectLabel();
  const { field, fieldState } = useController({ control: form.control, name: 'sideEffects' });
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedTags = field.value;
  const offeredTags = isExpanded
    ? knownSideEffects
    : knownSideEffects.slice(0, COLLAPSED_TAG_COUNT);

  function toggleTag(tag: string): void {
    const otherTags = selectedTags.filter((selectedTag) => selectedTag !== tag);
    field.onChange(selectedTags.includes(tag) ? otherTags : [...otherTags, tag]);
  }

  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{t('sideEffectField.label')}</Text>
      <Row wrap gap="sm">
        {[...new Set([...offeredTags, ...selectedTags])].map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={getSideEffectLabel(tag)}
            isSelected={selectedTags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
        {!isExpanded && (
          <Chip
            icon={Plus}
            label={t('sideEffectField.more')}
            accessibilityLabel={t('sideEffectField.moreLabel')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
      <FieldError message={fieldState.error?.message} />
      {isExpanded && (
        <FormTextField
          control={form.control}
          name="customSideEffect"
          label={t('sideEffectField.custom')}
          placeholder={t('sideEffectField.customPlaceholder')}
          returnKeyType="done"
          onSubmitEditing={() => void addCustomSideEffect()}
          accessory={
            <IconButton
              icon={Plus}
              label={t('sideEffectField.add')}
              onPress={() => void addCustomSideEffect()}
            />
          }
        />
      )}
    </Column>
  );
}
