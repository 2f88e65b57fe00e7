import type { ScheduledDose } from '@halflight/core/schedule';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design';
import { DoseActionSheet } from '../doseActions/DoseActionSheet';
import { useDoseTitle } from '../schedule/useDoseTitle';

export function DoseMenuButton({ dose }: { dose: ScheduledDose }): ReactNode {
  const { t } = useTranslation('home');
  const getDoseTitle = useDoseTitle();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="inset"
        label={t('dose.moreActions', { dose: getDoseTitle(dose) })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <DoseActionSheet dose={dose} hasProtocolLink onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
