import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, QueryContent, Screen, StateView } from '../../components/common';
import { FamilyMemberCard } from '../../components/family/FamilyMemberCard';
import { FamilyMemberSheet } from '../../components/family/FamilyMemberSheet';
import { useListFamilyMembers } from '../../services/api';

export function FamilyMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListFamilyMembers();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      header={<Header title={t('profile.menu.FamilyMembers')} />}
      query={query}
      footer={
        <Button icon={Plus} label={t('profile.family.add')} onPress={() => setIsAdding(true)} />
      }
    >
      <QueryContent query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(member => <FamilyMemberCard key={member.id} member={member} />)
          ) : (
            <StateView
              icon={UsersRound}
              title={t('profile.family.empty')}
              message={t('profile.family.emptyHint')}
            />
          )
        }
      </QueryContent>
      {isAdding && <FamilyMemberSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
