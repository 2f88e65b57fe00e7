import { createSettingWrite } from '@halflight/core/records';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import Package from 'lucide-react-native/icons/package';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader, StackScreen, SwitchRow } from '../../design';
import { useSaveRecords, useSettingQuery } from '../../runtime';
import { AccountSettingsCard } from '../account/AccountSettingsCard';
import { LockSettingRow } from '../lock/LockSettingRow';
import { ProSettingsCard } from '../paywall/ProSettingsCard';
import { SyncSettingsRow } from '../sync/SyncSettingsRow';
import { PreferencesCard } from './PreferencesCard';

const LINKS = {
  reminders: { icon: Bell, titleKey: 'reminders.title' },
  supplies: { icon: Package, titleKey: 'supplies:title' },
  sites: { icon: PersonStanding, titleKey: 'sites:map.title' },
  report: { icon: FileText, titleKey: 'report:title' },
  export: { icon: Share, titleKey: 'export.title' },
  import: { icon: FileUp, titleKey: 'import.title' },
} as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const analyticsOn = useSettingQuery('analyticsOn') ?? false;
  const saveRecords = useSaveRecords();

  return (
    <StackScreen title={t('title')}>
      <ProSettingsCard />

      <SectionHeader title={t('sections.diary')} />
      <ListCard>
        <SettingsLink route="reminders" />
        <SettingsLink route="supplies" />
        <SettingsLink route="sites" />
        <SettingsLink route="report" />
      </ListCard>

      <SectionHeader title={t('sections.preferences')} />
      <PreferencesCard />

      <SectionHeader title={t('sections.privacy')} />
      <ListCard>
        <LockSettingRow />
        <SwitchRow
          icon={ChartColumn}
          title={t('analytics.title')}
          description={t('analytics.description')}
          value={analyticsOn}
          onChange={(value) => saveRecords([createSettingWrite('analyticsOn', value)])}
        />
      </ListCard>

      <SectionHeader title={t('sections.data')} />
      <ListCard>
        <SyncSettingsRow />
        <SettingsLink route="export" />
        <SettingsLink route="import" />
      </ListCard>

      <SectionHeader title={t('sections.account')} />
      <AccountSettingsCard />
      <ListCard>
        <ListRow
          icon={Info}
          tone="neutral"
          title={t('about.title')}
          onPress={() => router.push('/about')}
        />
      </ListCard>
    </StackScreen>
  );
}

function SettingsLink({ route }: { route: keyof typeof LINKS }): ReactNode {
  const { t } = useTranslation(['settings', 'supplies', 'sites', 'report']);
  const { icon, titleKey } = LINKS[route];
  return (
    <ListRow
      icon={icon}
      title={t(titleKey)}
      description={t(`${route}.description`)}
      onPress={() => router.push(`/${route}`)}
    />
  );
}
