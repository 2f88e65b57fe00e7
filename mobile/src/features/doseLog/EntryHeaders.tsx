import type { Compound } from '@halflight/core/records';
import type { LinkProposal } from '@halflight/core/schedule';
import Syringe from 'lucide-react-native/icons/syringe';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  CheckboxRow,
  Chip,
  Column,
  ListRow,
  Row,
  spacing,
  WrappingColumn,
} from '../../design';
import { useToday } from '../../runtime';
import { CompoundPickerSheet } from '../compounds/CompoundPickerSheet';
import { CompoundTile } from '../compounds/CompoundTile';
import { useCompounds } from '../compounds/useCompounds';
import type { EntryProps } from './entryProps';
import { changeEntryCompound } from './initialValues';
import { LinkSheet } from './LinkSheet';
import { useDoseText } from './useDoseText';
import { useFormContextReader } from './useFormContextReader';

const MAX_SHORTCUT_COUNT = 6;
const MIN_CHECKBOX_ROW_WIDTH = 176;

interface EntryHeaderProps extends EntryProps {
  compoundName: string;
}

/** The compound and the dose that it counts as, both of which can be changed. */
export function SingleEntryHeader({ compoundName, ...entryProps }: EntryHeaderProps): ReactNode {
  const { t } = useTranslation(['doseLog', 'common']);
  const { entry, link, time, onChange } = entryProps;
  const readFormContext = useFormContextReader();
  const linkDescription = useLinkDescription(link);
  const [openSheet, setOpenSheet] = useState<'compound' | 'link' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function selectCompound(compound: Compound): void {
    onChange(changeEntryCompound(readFormContext(), entry, compound, time));
  }

  return (
    <>
      {entry.compoundId === null ? (
        <CompoundPrompt onSelect={selectCompound} onSearch={() => setOpenSheet('compound')} />
      ) : (
        <Column style={styles.header}>
          <ListRow
            leading={<CompoundTile compoundId={entry.compoundId} />}
            title={compoundName}
            description={linkDescription}
            trailing={
              <Button
                variant="text"
                size="small"
                label={t('common:change')}
                accessibilityLabel={t('changeEntry', { compound: compoundName })}
                onPress={() => setOpenSheet(link.candidates.length > 0 ? 'link' : 'compound')}
              />
            }
          />
        </Column>
      )}
      {openSheet === 'link' && (
        <LinkSheet
          {...entryProps}
          onClose={closeSheet}
          footer={
            <Button
              variant="tinted"
              label={t('changeCompound')}
              onPress={() => setOpenSheet('compound')}
            />
          }
        />
      )}
      {openSheet === 'compound' && (
        <CompoundPickerSheet onSelect={selectCompound} onClose={closeSheet} />
      )}
    </>
  );
}

/** One of several compounds that are due together. It can be left out. */
export function GroupEntryHeader({ compoundName, ...entryProps }: EntryHeaderProps): ReactNode {
  const { t } = useTranslation(['doseLog', 'common']);
  const { entry, link, onChange } = entryProps;
  const linkDescription = useLinkDescription(link);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Row wrap style={styles.header}>
      <WrappingColumn minWidth={MIN_CHECKBOX_ROW_WIDTH}>
        <CheckboxRow
          title={compoundName}
          description={entry.isIncluded ? linkDescription : t('leftOut')}
          accessibilityLabel={t('include', { compound: compoundName })}
          value={entry.isIncluded}
          onChange={(isIncluded) => onChange({ ...entry, isIncluded })}
        />
      </WrappingColumn>
      {link.candidates.length > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('common:change')}
          accessibilityLabel={t('link.change', { compound: compoundName })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <LinkSheet {...entryProps} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

function CompoundPrompt({
  onSelect,
  onSearch,
}: {
  onSelect: (compound: Compound) => void;
  onSearch: () => void;
}): ReactNode {
  const { t } = useTranslation('doseLog');
  const { compoundsById, usedCompoundIds } = useCompounds();
  const usedCompounds = usedCompoundIds
    .flatMap((id) => compoundsById.get(id) ?? [])
    .slice(-MAX_SHORTCUT_COUNT);

  return (
    <>
      <Column style={styles.header}>
        <ListRow icon={Syringe} tone="neutral" title={t('chooseCompound')} onPress={onSearch} />
      </Column>
      {usedCompounds.length > 0 && (
        <Row wrap gap="sm">
          {usedCompounds.map((compound) => (
            <Chip key={compound.id} label={compound.name} onPress={() => onSelect(compound)} />
          ))}
        </Row>
      )}
    </>
  );
}

function useLinkDescription({ dose, fields }: LinkProposal): string {
  const { t } = useTranslation('doseLog');
  const today = useToday();
  const getDoseText = useDoseText();
  if (!dose) return t(fields.isExtra ? 'link.extra' : 'link.unscheduled');
  return t(dose.date === today ? 'link.today' : 'link.otherDay', getDoseText(dose));
}

// Cancels the vertical padding of the row, because the card has its own.
const styles = StyleSheet.create({
  header: { columnGap: spacing.md, marginVertical: -spacing.md },
});
