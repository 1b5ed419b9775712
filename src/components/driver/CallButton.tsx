import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallPhone } from '../../hooks/useCallPhone';
import type { Contact } from '../../services/api';
import { IconButton } from '../common';

export function CallButton({ name, phone }: Contact): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <IconButton
      icon={Phone}
      fill="primaryTint"
      label={t('driver.callName', { name })}
      onPress={() => callPhone(phone)}
    />
  );
}
