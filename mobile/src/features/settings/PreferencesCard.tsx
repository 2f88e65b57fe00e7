import { createSettingWrite, LANGUAGES } from '@halflight/core/records';
import { WEIGHT_UNITS } from '@halflight/core/units';
import Languages from 'lucide-react-native/icons/languages';
import Scale from 'lucide-react-native/icons/scale';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SelectRow } from '../../design';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import {
  THEME_PREFERENCE,
  useDeviceValueQuery,
  useLocalePreferences,
  useSaveDeviceValue,
  useSaveRecords,
  useSettingQuery,
} from '../../runtime';

const THEME_NAMES = ['light', 'dark'] as const;

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation('settings');
  const { weightUnit } = useLocalePreferences();
  const language = useSettingQuery('locale');
  const themeName = useDeviceValueQuery(THEME_PREFERENCE);
  const saveRecords = useSaveRecords();
  const saveDeviceValue = useSaveDeviceValue();
  const deviceOption = { value: null, label: t('sameAsPhone') };

  return (
    <ListCard>
      <SelectRow
        icon={Scale}
        title={t('weightUnit.title')}
        options={WEIGHT_UNITS.map((value) => ({ value, label: t(`weightUnit.${value}`) }))}
        value={weightUnit}
        onChange={(value) => saveRecords([createSettingWrite('weightUnit', value)])}
      />
      <SelectRow
        icon={Languages}
        title={t('language.title')}
        options={[
          deviceOption,
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={language}
        onChange={(value) => saveRecords([createSettingWrite('locale', value)])}
      />
      <SelectRow
        icon={SunMoon}
        title={t('theme.title')}
        options={[
          deviceOption,
          ...THEME_NAMES.map((value) => ({ value, label: t(`theme.${value}`) })),
        ]}
        value={themeName}
        onChange={(value) => saveDeviceValue(THEME_PREFERENCE, value)}
      />
    </ListCard>
  );
}
