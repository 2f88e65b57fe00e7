import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../design';

/** Every card that shows an estimated level must show this label. */
export function EstimateBadge(): ReactNode {
  const { t } = useTranslation('levels');
  return <Badge icon={Info} label={t('estimateLabel')} />;
}
