export { DateField, EntryTimeField, TimeField } from './DateTimeFields';
export { createEntryTime, type EntryTime } from './entryTime';
export { FormScreen } from './FormScreen';
export { EquivalentMgField, FormTextField, NoteField } from './FormTextField';
export { UnitButton } from './UnitButton';
export { useDateTimePicker } from './useDateTimePicker';
export { useDiscardConfirmation, useDiscardGuard } from './useDiscardGuard';
export { allowBlank, useFieldSchemas, type FieldSchemas } from './useFieldSchemas';
