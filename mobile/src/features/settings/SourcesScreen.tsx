import { sortBy } from '@halflight/core/collections';
import { COMPOUND_CATALOG } from '@halflight/core/compounds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ListCard, ListRow, StackScreen } from '../../design';
import { useFormatters } from '../../runtime';
import { formatHalfLife } from '../compounds/formatHalfLife';

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const formatters = useFormatters();
  return (
    <StackScreen title={t('about.sources')}>
      <Banner tone="accent" message={t('about.sourcesIntroduction')} />
      <ListCard>
        {sortBy(COMPOUND_CATALOG, ({ name }) => name.toLowerCase()).map(
          ({ id, name, halfLifeHours, halfLifeSource }) =>
            halfLifeHours !== null &&
            halfLifeSource !== null && (
              <ListRow
                key={id}
                title={name}
                description={halfLifeSource}
                value={formatHalfLife(halfLifeHours, formatters)}
              />
            ),
        )}
      </ListCard>
    </StackScreen>
  );
}
