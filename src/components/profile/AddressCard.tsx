import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Address, deleteAddress } from '../../services/api';
import { AppText, Card, Divider, IconTile, Row, Stack, TitleBlock } from '../common';
import { createSavedLocationChoice } from '../location/locationChoice';
import { useDescribeLocation } from '../location/LocationField';
import { AddressSheet } from './AddressSheet';
import { RecordActions } from './RecordActions';

export function AddressCard({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation();
  const describeLocation = useDescribeLocation();
  const { note } = describeLocation(createSavedLocationChoice(address));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row>
        <IconTile icon={MapPin} />
        <TitleBlock title={address.label} />
        <RecordActions
          recordName={address.label}
          deleteTitle={t('profile.deleteRecord', { name: address.label })}
          deleteMessage={t('profile.address.deleteHint')}
          stalePaths={['/me/addresses']}
          onEdit={() => setIsEditing(true)}
          deleteRecord={() => deleteAddress(address.id)}
        />
      </Row>
      <Divider />
      <Stack $gap={0}>
        <AppText preset="label">{address.text}</AppText>
        {note ? <AppText color="textSecondary">{note}</AppText> : null}
      </Stack>
      {isEditing && <AddressSheet address={address} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
