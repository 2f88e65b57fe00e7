import { findBundledCompound } from '@halflight/core/compounds';
import type { Compound } from '@halflight/core/records';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, useIsNarrowLayout } from '../../design';
import { useFormatters } from '../../runtime';
import { formatHalfLife } from '../compounds/formatHalfLife';
import { openHalfLifeForm } from './openHalfLifeForm';

export function LevelSourcesCard({ compound }: { compound: Compound }): ReactNode {
  const { t } = useTranslation(['levels', 'common']);
  const formatters = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { halfLifeHours, halfLifeSource: source } = compound;
  const isBundledSource = source === findBundledCompound(compound.id)?.halfLifeSource;
  const openForm = (): void => openHalfLifeForm(compound);

  return (
    <ListCard>
      {halfLifeHours !== null && source !== null && (
        <ListRow
          icon={BookOpen}
          title={t('halfLife.value', { duration: formatHalfLife(halfLifeHours, formatters) })}
          description={isBundledSource ? source : t('halfLife.userSource', { source })}
          // A narrow layout has no width for the button, so the whole row opens the form.
          onPress={isNarrow ? openForm : undefined}
          trailing={
            !isNarrow && (
              <Button
                variant="text"
                size="small"
                label={t('common:edit')}
                accessibilityLabel={t('halfLife.edit')}
                onPress={openForm}
              />
            )
          }
        />
      )}
      <ListRow
        icon={Sigma}
        title={t('method.title')}
        description={t('method.description')}
        onPress={() => router.push('/level-method')}
      />
    </ListCard>
  );
}
