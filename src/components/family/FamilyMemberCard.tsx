import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { deleteFamilyMember, type FamilyMember } from '../../services/api';
import { Card, DetailRow, Divider, Row, TitleBlock } from '../common';
import { Avatar } from '../profile/Avatar';
import { RecordActions } from '../profile/RecordActions';
import { FamilyMemberSheet } from './FamilyMemberSheet';

export function FamilyMemberCard({ member }: { member: FamilyMember }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatFullDate, otherCalendar } = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row>
        <Avatar name={member.name} />
        <TitleBlock title={member.name} subtitle={formatAge(member.birthDate)} />
        <RecordActions
          recordName={member.name}
          deleteTitle={t('profile.deleteRecord', { name: member.name })}
          deleteMessage={t('profile.family.deleteHint')}
          stalePaths={['/me/family-members']}
          onEdit={() => setIsEditing(true)}
          deleteRecord={() => deleteFamilyMember(member.id)}
        />
      </Row>
      <Divider />
      <DetailRow
        icon={UserRound}
        label={t('profile.family.sex')}
        value={t(`profile.sex.${member.sex}`)}
      />
      <DetailRow
        icon={CalendarDays}
        label={t('profile.family.birthDate')}
        value={formatFullDate(member.birthDate)}
        note={formatFullDate(member.birthDate, otherCalendar)}
      />
      {isEditing && <FamilyMemberSheet member={member} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
