import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenStateLabel } from '../../hooks/useOpenStateLabel';
import type { ProviderSummary } from '../../services/api';
import { type ColorName, colors } from '../../styles/theme';
import { AppText, CategoryTile, type Icon, Row, Stack, Tag } from '../common';
import { useLocationLabel } from './useLocationLabel';

interface ProviderOverviewProps {
  provider: ProviderSummary;
  /** Keeps the name clear of a button in the card's top corner. */
  hasCornerAction?: boolean;
}

/** A provider's picture, name, rating, price and state, for its card and its page. */
export function ProviderOverview({
  provider,
  hasCornerAction,
}: ProviderOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [specialty, ...otherSpecialties] = provider.specialties;
  const otherCountText = otherSpecialties.length > 0 ? `\u00a0+${otherSpecialties.length}` : '';
  const details = [
    t(`category.name.${provider.category}`),
    specialty && t(`category.specialty.${specialty}`) + otherCountText,
    useLocationLabel(provider),
  ];
  return (
    <Stack $gap={8}>
      <Row $align="flex-start">
        <CategoryTile category={provider.category} photoUrl={provider.photoUrl} size={66} />
        <Stack $fill $gap={0}>
          <NameRow $align="flex-start" $gap={4} $hasCornerAction={hasCornerAction}>
            <AppText preset="heading">{provider.name}</AppText>
            <BadgeSlot>
              <BadgeCheck size={16} color={colors.primary} />
            </BadgeSlot>
          </NameRow>
          <AppText color="textSecondary">{details.filter(Boolean).join(' · ')}</AppText>
          <Row $spread $wrap $gap={2}>
            <Rating provider={provider} />
            {provider.minPrice !== undefined && (
              <AppText preset="label" color="primary">
                {t('search.provider.fromPrice', { price: formatMoney(provider.minPrice) })}
              </AppText>
            )}
          </Row>
        </Stack>
      </Row>
      <Features provider={provider} />
    </Stack>
  );
}

function Rating({ provider }: { provider: ProviderSummary }): ReactElement {
  const { t } = useTranslation();
  if (provider.ratingCount === 0) {
    return <Tag label={t('search.provider.new')} tone="accepted" />;
  }
  const rating = provider.ratingAvg.toFixed(1);
  return (
    <Row role="img" aria-label={t('search.provider.rating', { rating })} $gap={4}>
      <Star size={15} color={colors.star} fill={colors.star} />
      <AppText preset="label" weight="Bold">
        {rating}
      </AppText>
      <AppText preset="caption" color="textSecondary">
        ({provider.ratingCount})
      </AppText>
    </Row>
  );
}

function Features({ provider }: { provider: ProviderSummary }): ReactElement {
  const { t } = useTranslation();
  const getOpenStateLabel = useOpenStateLabel();
  const openStateLabel = getOpenStateLabel(provider.openState);
  return (
    <FeatureList>
      {openStateLabel ? (
        <Feature
          icon={Clock}
          label={openStateLabel}
          color={provider.openState.isOpen ? 'success' : 'textSecondary'}
        />
      ) : null}
      {provider.instantConfirmation && (
        <Feature icon={Zap} label={t('search.provider.instantConfirmation')} color="primary" />
      )}
      {provider.homeService && (
        <Feature icon={House} label={t('search.filters.homeService')} color="primary" />
      )}
    </FeatureList>
  );
}

function Feature({
  icon: FeatureIcon,
  label,
  color,
}: {
  icon: Icon;
  label: string;
  color: ColorName;
}): ReactElement {
  return (
    <FeatureRow $gap={4}>
      <FeatureIcon size={14} color={colors[color]} />
      <AppText preset="caption" weight="SemiBold" color={color}>
        {label}
      </AppText>
    </FeatureRow>
  );
}

const NameRow = styled(Row)<{ $hasCornerAction?: boolean }>`
  margin-right: ${({ $hasCornerAction }) => ($hasCornerAction ? 28 : 0)}px;
`;

// Beside the name's first line. Inside the text, the badge could wrap onto a line of its own.
const BadgeSlot = styled.View`
  margin-top: 5px;
`;

const FeatureList = styled.View`
  flex-flow: row wrap;
  column-gap: 12px;
`;

const FeatureRow = styled(Row)`
  max-width: 100%;
`;
