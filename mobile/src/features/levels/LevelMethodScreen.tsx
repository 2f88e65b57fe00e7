import Droplet from 'lucide-react-native/icons/droplet';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ruler from 'lucide-react-native/icons/ruler';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Card,
  createThemedStyles,
  ListCard,
  ListRow,
  radii,
  SectionHeader,
  spacing,
  StackScreen,
  Text,
  useTheme,
} from '../../design';
import { LineSwatch } from '../../design/charts';
import { LEVEL_LINES, LINE_VARIANTS } from './levelChartSeries';
import { LevelIllustration } from './LevelIllustration';

const MODEL_LIMITS = [
  { name: 'absorption', icon: Hourglass },
  { name: 'variation', icon: Users },
  { name: 'measurement', icon: Droplet },
  { name: 'units', icon: Ruler },
] as const;

export function LevelMethodScreen(): ReactNode {
  const { t } = useTranslation('levels');
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <StackScreen title={t('method.title')}>
      <Card>
        <LevelIllustration />
        <Text role="heading" variant="cardTitle">
          {t('method.modelTitle')}
        </Text>
        <Text>{t('method.model')}</Text>
        <View style={styles.formula}>
          <Text variant="caption" color="secondary" align="center">
            {t('method.formulaTitle')}
          </Text>
          <Text variant="label" align="center">
            {t('method.formula')}
          </Text>
        </View>
      </Card>
      <Banner tone="accent" message={t('method.warning')} />
      <SectionHeader title={t('method.limitsTitle')} />
      <ListCard>
        {MODEL_LIMITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`method.limits.${name}.title`)}
            description={t(`method.limits.${name}.message`)}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('method.linesTitle')} />
      <ListCard>
        {LEVEL_LINES.map((line) => (
          <ListRow
            key={line}
            leading={<LineSwatch variant={LINE_VARIANTS[line]} color={colors.accent} />}
            title={t(`legend.${line}`)}
            description={t(`method.lines.${line}`)}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  formula: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.inset },
}));
