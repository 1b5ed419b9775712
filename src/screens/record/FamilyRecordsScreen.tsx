import FolderHeart from 'lucide-react-native/icons/folder-heart';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, PagedList, Screen } from '../../components/common';
import { PatientChips } from '../../components/record/PatientChips';
import { RecordCard } from '../../components/record/RecordCard';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../routes/types';
import { createRecordsRequest } from '../../services/api/pagedRequests';

export function FamilyRecordsScreen({ navigation }: ScreenProps<'FamilyRecords'>): ReactElement {
  const { t } = useTranslation();
  const [patientId, setPatientId] = useState<string>();
  const query = usePagedQuery(createRecordsRequest(patientId));
  return (
    <Screen
      isScrollable={false}
      query={query}
      header={
        <Header title={t('message.records.title')}>
          <PatientChips patientId={patientId} onChange={setPatientId} />
        </Header>
      }
    >
      <PagedList
        key={patientId}
        query={query}
        empty={{
          icon: FolderHeart,
          title: t('message.records.emptyTitle'),
          message: t('message.records.emptyMessage'),
          action: {
            label: t('booking.findProvider'),
            onPress: () => navigation.navigate('Search'),
          },
        }}
        renderItem={({ item }) => <RecordCard record={item} />}
      />
    </Screen>
  );
}
