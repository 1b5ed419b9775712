import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, PagedList, Screen } from '../../components/common';
import { OwnReviewCard } from '../../components/review/OwnReviewCard';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../routes/types';
import { ownReviewsRequest } from '../../services/api/pagedRequests';

export function MyReviewsScreen({ navigation }: ScreenProps<'MyReviews'>): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(ownReviewsRequest);
  return (
    <Screen
      header={<Header title={t('profile.menu.MyReviews')} />}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        empty={{
          icon: Star,
          title: t('review.empty'),
          message: t('review.ownEmptyHint'),
          action: {
            label: t('review.openBookings'),
            onPress: () =>
              navigation.popTo('ClientTabs', { screen: 'Bookings', params: { tab: 'past' } }),
          },
        }}
        renderItem={({ item }) => (
          <OwnReviewCard review={item} title={item.providerName || t('profile.deletedAccount')} />
        )}
      />
    </Screen>
  );
}
