import type { InjectionSite } from '@halflight/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Row, spacing, Text, Touchable, typography, type ColorName } from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { BodyFigure, type SiteAppearance } from './BodyFigure';
import { MIDDLE_TARGET_WIDTH, SITE_REGIONS, type BodyView, type SiteRegion } from './bodyGeometry';

const NARROW_WINDOW_WIDTH = 360;
/** Points per viewBox unit. Every target is at least 44 units high and wide. */
const SCALES = { narrow: 1, regular: 1.2 };
/** The labels have fixed positions. The site lists show the same text at any size. */
const MAX_FONT_SCALE = 1.2;

interface BodyDiagramProps {
  view: BodyView;
  getAppearance: (site: InjectionSite) => SiteAppearance;
  /** Makes each site a radio button. */
  onSelect?: (site: InjectionSite) => void;
}

export function BodyDiagram({ view, getAppearance, onSelect }: BodyDiagramProps): ReactNode {
  const { t } = useTranslation('sites');
  const scale = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? SCALES.narrow : SCALES.regular;

  return (
    <View style={styles.diagram}>
      <View aria-hidden style={styles.figure}>
        <BodyFigure view={view} scale={scale} getAppearance={getAppearance} />
        <Row justify="space-between" style={styles.sides}>
          {[t('yourLeft'), t('yourRight')].map((label) => (
            <Text
              key={label}
              variant="micro"
              color="secondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.side}
            >
              {label}
            </Text>
          ))}
        </Row>
      </View>
      {SITE_REGIONS[view].map((region) => (
        <SiteTarget
          key={region.site}
          region={region}
          scale={scale}
          appearance={getAppearance(region.site)}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

interface SiteTargetProps extends Pick<BodyDiagramProps, 'onSelect'> {
  region: SiteRegion;
  scale: number;
  appearance: SiteAppearance;
}

function SiteTarget({ region, scale, appearance, onSelect }: SiteTargetProps): ReactNode {
  const { t } = useTranslation('sites');
  const siteName = t(`names.${region.site}`);
  const style = [styles.target, styles[region.side], getTargetBounds(region, scale)];
  const label = (
    <>
      <Text
        variant="captionStrong"
        color={getLabelColor(appearance)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t(`regions.${region.name}`)}
      </Text>
      <Text
        color="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.caption,
          scale === SCALES.narrow && styles.narrowCaption,
          region.side === 'center' && styles.centerCaption,
        ]}
      >
        {appearance.caption}
      </Text>
    </>
  );

  if (!onSelect) {
    return (
      <View
        accessible
        role="img"
        aria-label={joinAccessibilityLabels([siteName, appearance.caption])}
        style={style}
      >
        {label}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-label={siteName}
      accessibilityHint={appearance.caption}
      aria-checked={appearance.isSelected}
      onPress={() => onSelect(region.site)}
      style={style}
    >
      {label}
    </Touchable>
  );
}

function getTargetBounds({ side, target }: SiteRegion, scale: number): ViewStyle {
  const bounds = { top: target.top * scale, height: target.height * scale };
  if (side === 'left') return { ...bounds, marginRight: target.innerX * scale };
  if (side === 'right') return { ...bounds, marginLeft: target.innerX * scale };
  const width = MIDDLE_TARGET_WIDTH * scale;
  return { ...bounds, width, marginLeft: -width / 2 };
}

function getLabelColor({ isSelected, isRecent }: SiteAppearance): ColorName {
  if (isSelected) return 'accent';
  return isRecent ? 'notice' : 'text';
}

const styles = StyleSheet.create({
  // Keeps the labels beside the figure on a tablet.
  diagram: { width: '100%', maxWidth: 360, alignSelf: 'center' },
  figure: { alignItems: 'center' },
  sides: { position: 'absolute', top: spacing.xs, left: 0, right: 0 },
  side: { textTransform: 'uppercase', letterSpacing: 0.4 },
  target: { position: 'absolute', justifyContent: 'center' },
  left: { left: 0, right: '50%', alignItems: 'flex-start' },
  right: { left: '50%', right: 0, alignItems: 'flex-end' },
  center: { left: '50%', alignItems: 'center', justifyContent: 'flex-start' },
  caption: { fontSize: typography.micro.fontSize, lineHeight: typography.micro.lineHeight },
  narrowCaption: { fontSize: 11 },
  centerCaption: { width: '160%', textAlign: 'center', pointerEvents: 'none' },
});
