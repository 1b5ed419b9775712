import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Header, Notice, PagedList, Screen } from '../../components/common';
import { PublicReviewItem } from '../../components/review/PublicReviewItem';
import { RatingSummary } from '../../components/review/RatingSummary';
import { useOwnProvider } from '../../contexts/UserContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../routes/types';
import { useGetProvider } from '../../services/api';
import { createProviderReviewsRequest } from '../../services/api/pagedRequests';

export function ProviderReviewsScreen({ route }: ScreenProps<'ProviderReviews'>): ReactElement {
  const { t } = useTranslation();
  return <ReviewList title={t('review.title')} providerId={route.params.providerId} />;
}

/** The reviews of the signed-in provider, as clients see them. */
export function BusinessReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  return <ReviewList title={t('profile.menu.BusinessReviews')} providerId={useOwnProvider().id} />;
}

function ReviewList({ title, providerId }: { title: string; providerId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: provider } = useGetProvider(providerId);
  const query = usePagedQuery(createProviderReviewsRequest(providerId));
  const summary = provider?.ratingCount ? (
    <Card>
      <RatingSummary provider={provider} />
      <Notice icon={BadgeCheck} message={t('review.verifiedOnly')} />
    </Card>
  ) : null;
  return (
    <Screen header={<Header title={title} />} query={query} isScrollable={false}>
      <PagedList
        query={query}
        // The list holds no control, so a keyboard can scroll it only if it takes the focus.
        tabIndex={0}
        ListHeaderComponent={summary}
        empty={{ icon: Star, title: t('review.empty'), message: t('review.verifiedOnly') }}
        renderItem={({ item }) => (
          <Card>
            <PublicReviewItem review={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
