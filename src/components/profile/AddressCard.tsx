import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Address, deleteAddress } from '../../services/api';
import { AppText, Card, IconTile, Row, TitleBlock } from '../common';
import { createSavedLocationChoice } from '../location/locationChoice';
import { useDescribeLocation } from '../location/LocationField';
import { AddressSheet } from './AddressSheet';
import { RecordActions } from './RecordActions';

export function AddressCard({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation();
  const describeLocation = useDescribeLocation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row>
        <IconTile icon={MapPin} />
        <TitleBlock
          title={address.label}
          subtitle={describeLocation(createSavedLocationChoice(address)).note}
        />
        <RecordActions
          recordName={address.label}
          deleteTitle={t('profile.deleteRecord', { name: address.label })}
          deleteMessage={t('profile.address.deleteHint')}
          stalePaths={['/me/addresses']}
          onEdit={() => setIsEditing(true)}
          deleteRecord={() => deleteAddress(address.id)}
        />
      </Row>
      <AppText>{address.text}</AppText>
      {isEditing && <AddressSheet address={address} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
