import type { LocalDateTime } from '@halflight/core/time';
import type { ComponentType } from 'react';
import type { RegionalSettings } from './deviceSettings';

export interface DateTimeRequest {
  mode: 'date' | 'time' | 'datetime';
  value: LocalDateTime;
  minimum?: LocalDateTime;
  maximum?: LocalDateTime;
}

export interface InlinePickerProps extends DateTimeRequest {
  label: string;
  locale: string;
  timeZone: string;
  isDark: boolean;
  onChange: (value: LocalDateTime) => void;
}

/** iOS embeds its picker in a sheet of the app; Android opens system dialogs. */
export type DateTimePicker =
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> }
  | {
      presentation: 'dialog';
      /** Resolves to null when the user dismisses a dialog. */
      openDialog: (
        request: DateTimeRequest,
        settings: RegionalSettings,
      ) => Promise<LocalDateTime | null>;
    };
