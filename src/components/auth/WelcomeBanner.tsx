import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import type { Category } from '../../services/api';
import { colors, spacing } from '../../styles/theme';
import { AppText, CategoryIcon, Logo, Row, Tile } from '../common';

const FEATURED_CATEGORIES: Category[] = ['doctor', 'pharmacy', 'lab', 'ambulance'];
/** Below this window height the banner shrinks, so that Emergency call shows without scrolling. */
const COMPACT_WINDOW_HEIGHT = 720;

/** The mint top of Welcome, with the logo and the arched edge of the white panel. */
export function WelcomeBanner(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.banner, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        <View style={[styles.brand, isCompact && styles.compactBrand]}>
          <Logo size={isCompact ? 56 : 96} />
          <AppText role="heading" preset="display" color="primaryDark" style={styles.name}>
            {t('common.appName')}
          </AppText>
        </View>
        <AppText preset="input" color="textSecondary" align="center" style={styles.tagline}>
          {t('auth.welcome.tagline')}
        </AppText>
        {!isCompact && (
          <Row aria-hidden style={styles.categories}>
            {FEATURED_CATEGORIES.map(category => (
              <Tile key={category} $size={52} $fill={colors.surface}>
                <CategoryIcon category={category} size={32} />
              </Tile>
            ))}
          </Row>
        )}
      </View>
      <Svg
        width="100%"
        height={28}
        viewBox="0 0 390 28"
        preserveAspectRatio="none"
        style={styles.arch}
      >
        <Path d="M0 28v-4C30 8 110 0 195 0s165 8 195 24v4Z" fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, backgroundColor: colors.primaryTint },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.gap,
  },
  brand: { alignItems: 'center', gap: spacing.gap },
  compactBrand: { flexDirection: 'row' },
  name: { fontSize: 36, lineHeight: 50 },
  tagline: { maxWidth: 260 },
  categories: { marginTop: 22 },
  // The overlap hides a hairline of mint at fractional pixel densities.
  arch: { marginBottom: -1 },
});
