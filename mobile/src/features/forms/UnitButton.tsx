import { DOSE_UNITS, type DoseUnit } from '@halflight/core/units';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  OptionSheet,
  Text,
  Touchable,
  useHasLargeText,
  useTheme,
  type TextFieldProps,
} from '../../design';
import { useFormatters } from '../../runtime';

interface UnitButtonProps {
  value: DoseUnit;
  /** Aligns the unit with the text of a field of this size. */
  fieldSize?: TextFieldProps['size'];
  onChange: (unit: DoseUnit) => void;
}

/** The `accessory` of an amount field. */
export function UnitButton({ value, fieldSize = 'large', onChange }: UnitButtonProps): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const { colors } = useTheme();
  const { formatUnit } = useFormatters();
  const hasLargeText = useHasLargeText();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('unitButton', { unit: formatUnit(value) })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, !hasLargeText && styles[fieldSize]]}
      >
        <Text variant="bodyStrong">{formatUnit(value)}</Text>
        <ChevronDown size={16} color={colors.text} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('common:unit')}
          options={DOSE_UNITS.map((unit) => ({ value: unit, label: formatUnit(unit) }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  regular: { marginBottom: -9 },
  large: { marginBottom: -4 },
});
