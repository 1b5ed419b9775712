import CarFront from 'lucide-react-native/icons/car-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationCard } from '../../components/admin/ApplicationCard';
import { CardSkeleton, Header, PagedList, Screen, TopTabs } from '../../components/common';
import { InboxButton } from '../../components/inbox/InboxButton';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  type Driver,
  getListDriverApplicationsQueryKey,
  getListProviderApplicationsQueryKey,
  listDriverApplications,
  listProviderApplications,
  type Provider,
  setDriverStatus,
  setProviderStatus,
} from '../../services/api';

type QueueName = 'providers' | 'drivers';

const TABS: QueueName[] = ['providers', 'drivers'];

export function VerificationScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<QueueName>('providers');
  const queries = {
    providers: usePagedQuery({
      queryKey: getListProviderApplicationsQueryKey(),
      fetchPage: (cursor, signal) => listProviderApplications({ cursor }, undefined, signal),
    }),
    drivers: usePagedQuery({
      queryKey: getListDriverApplicationsQueryKey(),
      fetchPage: (cursor, signal) => listDriverApplications({ cursor }, undefined, signal),
    }),
  };
  const options = TABS.map(value => {
    const title = t(`admin.verification.${value}`);
    const count = queries[value].data?.pages[0].totalCount;
    return { value, label: count ? `${title} (${count})` : title };
  });
  const skeleton = <CardSkeleton cardCount={2} bodyHeight={194} />;
  const empty = {
    icon: ShieldCheck,
    title: t('admin.verification.empty'),
    message: t('admin.verification.emptyHint'),
  };
  const header = (
    <Header title={t('common.tabs.verification')} action={<InboxButton />}>
      <TopTabs<QueueName> options={options} value={tab} onChange={setTab} />
    </Header>
  );
  return (
    <Screen header={header} query={queries[tab]} isScrollable={false}>
      {tab === 'providers' && (
        <PagedList
          query={queries.providers}
          skeleton={skeleton}
          empty={empty}
          renderItem={({ item }) => <ProviderApplication provider={item} />}
        />
      )}
      {tab === 'drivers' && (
        <PagedList
          query={queries.drivers}
          skeleton={skeleton}
          empty={empty}
          renderItem={({ item }) => <DriverApplication driver={item} />}
        />
      )}
    </Screen>
  );
}

function ProviderApplication({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation();
  return (
    <ApplicationCard
      application={provider}
      name={provider.name}
      category={provider.category}
      kindName={t(`category.name.${provider.category}`)}
      detail={{ icon: MapPin, text: provider.addressText }}
      sendDecision={setProviderStatus}
    />
  );
}

function DriverApplication({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  return (
    <ApplicationCard
      application={driver}
      name={driver.fullName}
      category={driver.type}
      kindName={t(`admin.verification.driverType.${driver.type}`)}
      detail={{ icon: CarFront, text: `${driver.vehicleDescription} · ${driver.plateNumber}` }}
      sendDecision={setDriverStatus}
    />
  );
}
