import Banknote from 'lucide-react-native/icons/banknote';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FareSheet } from '../../components/admin/FareSheet';
import {
  Button,
  Card,
  CardSkeleton,
  Header,
  type Icon,
  IconTile,
  Notice,
  QueryContent,
  Row,
  Screen,
  TitleBlock,
} from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetFareSettings } from '../../services/api';

export function FareSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetFareSettings();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen
      header={<Header title={t('profile.menu.FareSettings')} />}
      query={query}
      footer={
        query.data && <Button label={t('admin.fare.change')} onPress={() => setIsEditing(true)} />
      }
    >
      <QueryContent query={query} skeleton={<CardSkeleton cardCount={2} bodyHeight={0} />}>
        {settings => (
          <>
            <FareCard icon={Banknote} label={t('admin.fare.baseFare')} amount={settings.baseFare} />
            <FareCard icon={Route} label={t('admin.fare.perKmRate')} amount={settings.perKmRate} />
            <Notice message={t('admin.fare.formula')} />
            {isEditing && <FareSheet settings={settings} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

interface FareCardProps {
  icon: Icon;
  label: string;
  amount: string;
}

function FareCard({ icon, label, amount }: FareCardProps): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <Card>
      <Row accessible>
        <IconTile icon={icon} size={48} />
        <TitleBlock preset="title" title={formatMoney(amount)} subtitle={label} />
      </Row>
    </Card>
  );
}
