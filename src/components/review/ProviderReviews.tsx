import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProviderDetail } from '../../services/api';
import { Card, Divider, IconTile, Row, SectionHeader, Stack, TitleBlock } from '../common';
import { PublicReviewItem } from './PublicReviewItem';
import { RatingSummary } from './RatingSummary';

/** The reviews section of a provider's screen: its rating and its newest reviews. */
export function ProviderReviews({ provider }: { provider: ProviderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('ProviderReviews', { providerId: provider.id }),
  };
  return (
    <Stack>
      <SectionHeader
        title={t('review.title')}
        action={provider.ratingCount > provider.reviews.length ? seeAllAction : undefined}
      />
      <Card>
        {provider.ratingCount > 0 ? (
          <RatingSummary provider={provider} />
        ) : (
          <Row>
            <IconTile icon={Star} />
            <TitleBlock title={t('review.empty')} subtitle={t('review.verifiedOnly')} />
          </Row>
        )}
        {provider.reviews.map(review => (
          <Fragment key={review.id}>
            <Divider />
            <PublicReviewItem review={review} />
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}
