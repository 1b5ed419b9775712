import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, Header, PagedList, Screen } from '../../components/common';
import { PastJobCard } from '../../components/driver/PastJobCard';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { pastJobsRequest } from '../../services/api/pagedRequests';

export function JobHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(pastJobsRequest);
  return (
    <Screen
      header={<Header title={t('driver.history.title')} />}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        tabIndex={0}
        keyExtractor={job => job.rideId}
        renderItem={({ item }) => <PastJobCard job={item} />}
        skeleton={<CardSkeleton bodyHeight={100} />}
        empty={{
          icon: ReceiptText,
          title: t('driver.history.emptyTitle'),
          message: t('driver.history.emptyMessage'),
          action: {
            label: t('driver.history.openJobs'),
            onPress: () => navigation.navigate('DriverTabs', { screen: 'Jobs' }),
          },
        }}
      />
    </Screen>
  );
}
