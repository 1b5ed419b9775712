import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { PatientRecord, RecordType } from '../../services/api';
import { colors, type Tone } from '../../styles/theme';
import { AppText, Card, CategoryTile, Row, Tag, TitleBlock, Touchable } from '../common';
import { UploadList } from '../message/UploadList';

const PHOTO_SIZE = 72;

const toneByType: Record<RecordType, Tone> = {
  visit: 'done',
  prescription: 'waiting',
  result: 'accepted',
};

export function RecordCard({ record }: { record: PatientRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFullDate } = useFormatter();
  return (
    <Card>
      <Row $spread>
        <AppText preset="label" color="textSecondary">
          {formatFullDate(record.occurredAt)}
        </AppText>
        <Tag tone={toneByType[record.type]} label={t(`message.records.types.${record.type}`)} />
      </Row>
      <Touchable
        onPress={() => navigation.navigate('BookingDetail', { bookingId: record.bookingId })}
      >
        <Row>
          <CategoryTile category={record.category} />
          <TitleBlock title={record.providerName} subtitle={record.title} />
          <ChevronRight size={20} color={colors.textSecondary} />
        </Row>
      </Touchable>
      <UploadList uploads={record.attachments} photoSize={PHOTO_SIZE} />
    </Card>
  );
}
