import type { LocalDateTime } from '@halflight/core/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Sheet, useTheme } from '../../design';
import { selectDateLocale } from '../../i18n/languages';
import { useLocalePreferences, useRegionalSettings, useServices } from '../../runtime';
import type { DateTimeRequest } from '../../services/dateTimePicker';

interface DateTimePickerControls {
  openPicker: (request: DateTimeRequest) => void;
  /** Must be rendered by the caller. It is null except while an inline picker is open. */
  pickerSheet: ReactNode;
}

export function useDateTimePicker(
  title: string,
  onPick: (value: LocalDateTime) => void,
): DateTimePickerControls {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { dateTimePicker } = useServices();
  const { language } = useLocalePreferences();
  const regionalSettings = useRegionalSettings();
  const [draft, setDraft] = useState<DateTimeRequest | null>(null);

  if (dateTimePicker.presentation === 'dialog') {
    return {
      pickerSheet: null,
      openPicker(request) {
        void dateTimePicker.openDialog(request, regionalSettings).then((value) => {
          if (value !== null) onPick(value);
        });
      },
    };
  }

  function confirmValue(value: LocalDateTime): void {
    setDraft(null);
    onPick(value);
  }

  const { InlinePicker } = dateTimePicker;
  return {
    openPicker: setDraft,
    pickerSheet: draft && (
      <Sheet
        title={title}
        onClose={() => setDraft(null)}
        footer={<Button label={t('done')} onPress={() => confirmValue(draft.value)} />}
      >
        <Column align="center">
          <InlinePicker
            {...draft}
            label={title}
            locale={selectDateLocale(language, regionalSettings.locale)}
            timeZone={regionalSettings.timeZone}
            isDark={isDark}
            onChange={(value) => setDraft({ ...draft, value })}
          />
        </Column>
      </Sheet>
    ),
  };
}
