import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProviderDetail } from '../../services/api';
import { colors } from '../../styles/theme';
import { AppText, Row, Stack } from '../common';
import { STAR_VALUES, Stars } from './Stars';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

/** The average and the star distribution of a provider that has reviews. */
export function RatingSummary({ provider }: { provider: ProviderDetail }): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, ratingDistribution } = provider;
  const averageText = ratingAvg.toFixed(1);
  return (
    <Row $gap={20}>
      <Stack $align="center" $gap={2}>
        <AppText preset="display">{averageText}</AppText>
        <Stars rating={Number(averageText)} />
        <AppText preset="caption" color="textSecondary">
          {t('review.count', { count: ratingCount })}
        </AppText>
      </Stack>
      <Stack $fill $gap={0}>
        {DESCENDING_STAR_VALUES.map(stars => (
          <DistributionBar
            key={stars}
            stars={stars}
            count={ratingDistribution[stars - 1]}
            totalCount={ratingCount}
          />
        ))}
      </Stack>
    </Row>
  );
}

interface DistributionBarProps {
  stars: number;
  count: number;
  totalCount: number;
}

function DistributionBar({ stars, count, totalCount }: DistributionBarProps): ReactElement {
  const { t } = useTranslation();
  const label = `${t('review.stars', { count: stars })}: ${t('review.count', { count })}`;
  return (
    <Row accessible role="img" aria-label={label} $gap={8}>
      <AppText preset="caption" color="textSecondary">
        {stars}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * count) / totalCount}%` }]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.border,
  },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.star },
});
