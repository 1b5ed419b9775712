import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminReportCard } from '../../components/admin/AdminReportCard';
import { CardSkeleton, Header, PagedList, Screen, TopTabs } from '../../components/common';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getListReportsQueryKey, listReports, type ReportStatus } from '../../services/api';

const STATUSES: ReportStatus[] = ['open', 'closed'];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>('open');
  const query = usePagedQuery({
    queryKey: getListReportsQueryKey({ status }),
    fetchPage: (cursor, signal) => listReports({ status, cursor }, undefined, signal),
  });
  const header = (
    <Header title={t('common.tabs.reports')}>
      <TopTabs<ReportStatus>
        options={STATUSES.map(value => ({ value, label: t(`admin.reports.${value}.tab`) }))}
        value={status}
        onChange={setStatus}
      />
    </Header>
  );
  return (
    <Screen header={header} query={query} isScrollable={false}>
      <PagedList
        key={status}
        query={query}
        skeleton={<CardSkeleton cardCount={2} bodyHeight={220} />}
        keyExtractor={item => item.report.id}
        empty={{
          icon: Flag,
          title: t(`admin.reports.${status}.empty`),
          message: t(`admin.reports.${status}.emptyHint`),
        }}
        renderItem={({ item }) => <AdminReportCard {...item} />}
      />
    </Screen>
  );
}
