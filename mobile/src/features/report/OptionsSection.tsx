import { LIMITS } from '@halflight/core/records';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard, SectionHeader, SelectRow, SwitchRow, TextField } from '../../design';
import type { DocumentOptions } from './document/context';
import { PAPER_SIZES } from './paper';

interface OptionsSectionProps {
  options: DocumentOptions;
  onChange: (options: DocumentOptions) => void;
}

export function OptionsSection({ options, onChange }: OptionsSectionProps): ReactNode {
  const { t } = useTranslation('report');
  return (
    <>
      <SectionHeader title={t('options.title')} />
      <ListCard>
        <SwitchRow
          icon={NotebookPen}
          title={t('options.notes')}
          description={t('options.notesDescription')}
          value={options.hasNotes}
          onChange={(hasNotes) => onChange({ ...options, hasNotes })}
        />
        <SelectRow
          icon={Printer}
          title={t('options.paperSize')}
          options={PAPER_SIZES.map((value) => ({ value, label: t(`options.${value}`) }))}
          value={options.paperSize}
          onChange={(paperSize) => onChange({ ...options, paperSize })}
        />
      </ListCard>
      <Card>
        <TextField
          label={t('options.name')}
          hint={t('options.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          maxLength={LIMITS.nameLength.max}
          value={options.personName}
          onChangeText={(personName) => onChange({ ...options, personName })}
        />
      </Card>
    </>
  );
}
