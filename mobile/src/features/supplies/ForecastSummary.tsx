import { FORECAST_MONTHS, isRunningLow, type Inventory } from '@halflight/core/supplies';
import { isMassUnit, isVolumeUnit } from '@halflight/core/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Column, EqualColumns, radii, spacing, Text, useTheme } from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { useFormatters, useToday } from '../../runtime';

/** Shows the doses left and the run-out date, or why there are none. */
export function ForecastSummary({ inventory }: { inventory: Inventory }): ReactNode {
  const { t } = useTranslation('supplies');
  const { formatCount, formatDate, formatRelativeDay, formatUnit } = useFormatters();
  const isLow = isRunningLow(inventory, useToday());
  const { forecast } = inventory;

  switch (forecast.kind) {
    case 'runsOut': {
      const lowKey = forecast.doseCount === 0 ? 'forecast.insufficient' : 'forecast.low';
      return (
        <EqualColumns>
          <ForecastTile
            label={t('forecast.dosesLeft')}
            value={formatCount(forecast.doseCount)}
            caption={t(isLow ? lowKey : 'forecast.asScheduled')}
            isLow={isLow}
          />
          <ForecastTile
            label={t('forecast.runsOut')}
            value={formatDate(forecast.runOutDate)}
            caption={formatRelativeDay(forecast.runOutDate)}
            isLow={isLow}
          />
        </EqualColumns>
      );
    }
    case 'covered': {
      const message = t('forecast.covered', { count: forecast.doseCount, months: FORECAST_MONTHS });
      return <Banner tone="success" message={message} />;
    }
    case 'unitMismatch': {
      const { doseUnit, supplyUnit } = forecast;
      const key =
        isVolumeUnit(doseUnit) && isMassUnit(supplyUnit) ? 'equivalentMgMissing' : 'unitMismatch';
      const units = { doseUnit: formatUnit(doseUnit), supplyUnit: formatUnit(supplyUnit) };
      return (
        <Banner
          tone="neutral"
          title={t('forecast.uncounted')}
          message={t(`forecast.${key}`, units)}
        />
      );
    }
    case 'conflict':
      return (
        <Banner tone="neutral" title={t('forecast.uncounted')} message={t('forecast.conflict')} />
      );
    case 'unscheduled':
      return <Banner tone="neutral" message={t('forecast.unscheduled')} />;
  }
}

interface ForecastTileProps {
  label: string;
  value: string;
  caption: string;
  isLow: boolean;
}

function ForecastTile({ label, value, caption, isLow }: ForecastTileProps): ReactNode {
  const { colors } = useTheme();
  const captionColor = isLow ? 'notice' : 'secondary';
  return (
    <Column
      accessible
      role="group"
      aria-label={joinAccessibilityLabels([label, value, caption])}
      style={[styles.tile, { backgroundColor: isLow ? colors.noticeTint : colors.inset }]}
    >
      <Text variant="caption" color={captionColor}>
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
      <Text variant="captionStrong" color={captionColor}>
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs, borderRadius: radii.field },
});
