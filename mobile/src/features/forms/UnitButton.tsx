import { DOSE_UNITS, type DoseUnit } from '@halflight/core/units';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, OptionSheet, Text, Touchable, useTheme } from '../../design';
import { useFormatters } from '../../runtime';

interface UnitButtonProps {
  value: DoseUnit;
  onChange: (unit: DoseUnit) => void;
}

/** The `accessory` of an amount field. */
export function UnitButton({ value, onChange }: UnitButtonProps): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const { colors } = useTheme();
  const { formatUnit } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('unitButton', { unit: formatUnit(value) })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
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
    marginBottom: -4,
  },
});
