import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/UserContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useListFamilyMembers } from '../../services/api';
import { Button, CardSkeleton, ErrorNotice, IconTile, OptionRow, Stack } from '../common';
import { FamilyMemberSheet } from '../family/FamilyMemberSheet';

interface PatientListProps {
  /** A family member's id, or undefined for the user. */
  value: string | undefined;
  onChange(patientId: string | undefined): void;
}

export function PatientList({ value, onChange }: PatientListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const user = useUser();
  const query = useListFamilyMembers();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Stack $gap={8}>
      <Stack role="radiogroup" $gap={8}>
        <OptionRow
          title={user.fullName}
          subtitle={t('appointment.myself')}
          leading={<IconTile icon={User} size={40} />}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {query.data?.items.map(member => (
          <OptionRow
            key={member.id}
            title={member.name}
            subtitle={formatter.formatAge(member.birthDate)}
            leading={<IconTile icon={Users} size={40} />}
            isSelected={value === member.id}
            onPress={() => onChange(member.id)}
          />
        ))}
      </Stack>
      {query.isPending && <CardSkeleton cardCount={1} bodyHeight={0} />}
      {query.isLoadingError && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      <Button
        isCompact
        variant="text"
        icon={UserPlus}
        label={t('appointment.addFamilyMember')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FamilyMemberSheet
          onSaved={member => onChange(member.id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Stack>
  );
}
