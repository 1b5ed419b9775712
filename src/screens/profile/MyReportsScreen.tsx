import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, PagedList, Screen } from '../../components/common';
import { OwnReportCard } from '../../components/report/OwnReportCard';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ownReportsRequest } from '../../services/api/pagedRequests';

export function MyReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(ownReportsRequest);
  return (
    <Screen
      header={<Header title={t('profile.menu.MyReports')} />}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        empty={{
          icon: Flag,
          title: t('review.report.empty'),
          message: t('review.report.emptyHint'),
        }}
        renderItem={({ item }) => <OwnReportCard report={item} />}
      />
    </Screen>
  );
}
