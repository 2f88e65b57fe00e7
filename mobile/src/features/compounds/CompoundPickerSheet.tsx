import { sortBy } from '@halflight/core/collections';
import {
  createUserCompound,
  findCompoundByName,
  getCompoundAliases,
  searchCompounds,
} from '@halflight/core/compounds';
import { LIMITS, type Compound } from '@halflight/core/records';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, DividedList, ListRow, Sheet, Text, TextField } from '../../design';
import { useServices } from '../../runtime';
import { useCompounds } from './useCompounds';

interface SelectionProps {
  /** A compound with a free name is not stored yet; the caller saves it with its own records. */
  onSelect: (compound: Compound) => void;
}

export function CompoundPickerSheet({
  onSelect,
  onClose,
}: SelectionProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('compounds');
  return (
    <Sheet title={t('picker.title')} onClose={onClose} isFullHeight>
      <CompoundSearch
        onSelect={(compound) => {
          onClose();
          onSelect(compound);
        }}
      />
    </Sheet>
  );
}

function CompoundSearch({ onSelect }: SelectionProps): ReactNode {
  const { t } = useTranslation('compounds');
  const { createId } = useServices();
  const { compoundsById, usedCompoundIds } = useCompounds();
  const [query, setQuery] = useState('');

  const name = query.trim();
  const compounds = sortBy([...compoundsById.values()], (compound) => compound.name.toLowerCase());
  const matches = searchCompounds(compounds, name);
  const isUsed = (compound: Compound): boolean => usedCompoundIds.includes(compound.id);

  return (
    <>
      <TextField
        label={t('picker.search')}
        placeholder={t('picker.placeholder')}
        value={query}
        onChangeText={setQuery}
        maxLength={LIMITS.nameLength.max}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <CompoundSection
        title={t('picker.yours')}
        compounds={matches.filter(isUsed)}
        onSelect={onSelect}
      />
      <CompoundSection
        title={t('picker.all')}
        compounds={matches.filter((compound) => !isUsed(compound))}
        onSelect={onSelect}
      />
      {name !== '' && !findCompoundByName(compounds, name) && (
        <ListRow
          icon={Plus}
          title={t('picker.useOwn', { name })}
          description={t('picker.useOwnDescription')}
          onPress={() => onSelect(createUserCompound(createId(), name))}
        />
      )}
      <Text variant="caption" color="secondary">
        {t('picker.disclaimer')}
      </Text>
    </>
  );
}

function CompoundSection({
  title,
  compounds,
  onSelect,
}: SelectionProps & { title: string; compounds: Compound[] }): ReactNode {
  if (compounds.length === 0) return null;
  return (
    <Column>
      <Text role="heading" variant="captionStrong" color="secondary">
        {title}
      </Text>
      <DividedList>
        {compounds.map((compound) => (
          <ListRow
            key={compound.id}
            title={compound.name}
            description={getCompoundAliases(compound.id).join(', ')}
            onPress={() => onSelect(compound)}
          />
        ))}
      </DividedList>
    </Column>
  );
}
