import type { ScheduledDose } from '@halflight/core/schedule';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design';
import { DoseActionSheet } from '../doseActions/DoseActionSheet';
import { useDoseTitle } from '../schedule/useDoseTitle';

interface DoseMenu {
  menuButton: ReactNode;
  /** Must be rendered by the caller. */
  menuSheet: ReactNode;
}

/** The caller owns the state, so the sheet stays open when a resize moves the button. */
export function useDoseMenu(dose: ScheduledDose): DoseMenu {
  const { t } = useTranslation('home');
  const getDoseTitle = useDoseTitle();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return {
    menuButton: (
      <IconButton
        icon={Ellipsis}
        variant="inset"
        label={t('dose.moreActions', { dose: getDoseTitle(dose) })}
        onPress={() => setIsMenuOpen(true)}
      />
    ),
    menuSheet: isMenuOpen && (
      <DoseActionSheet dose={dose} hasProtocolLink onClose={() => setIsMenuOpen(false)} />
    ),
  };
}
