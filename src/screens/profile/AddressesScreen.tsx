import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, QueryContent, Screen, StateView } from '../../components/common';
import { AddressCard } from '../../components/profile/AddressCard';
import { AddressSheet } from '../../components/profile/AddressSheet';
import { useListAddresses } from '../../services/api';

export function AddressesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListAddresses();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      header={<Header title={t('profile.menu.Addresses')} />}
      query={query}
      footer={
        <Button icon={Plus} label={t('profile.address.add')} onPress={() => setIsAdding(true)} />
      }
    >
      <QueryContent query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(address => <AddressCard key={address.id} address={address} />)
          ) : (
            <StateView
              icon={MapPin}
              title={t('profile.address.empty')}
              message={t('profile.address.emptyHint')}
            />
          )
        }
      </QueryContent>
      {isAdding && <AddressSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
