import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../common';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      isDestructive
      icon={Trash}
      title={t('profile.deletion.title')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
