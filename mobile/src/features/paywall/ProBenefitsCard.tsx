import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, RowContent } from '../../design';

const BENEFITS = [
  { name: 'stages', icon: ChartLine },
  { name: 'summaries', icon: CalendarCheck },
  { name: 'coach', icon: MessageCircle },
] as const;

export function ProBenefitsCard(): ReactNode {
  const { t } = useTranslation('paywall');
  return (
    <Card>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <RowContent
            icon={icon}
            title={t(`benefits.${name}.title`)}
            description={t(`benefits.${name}.description`)}
          />
        </Row>
      ))}
    </Card>
  );
}
