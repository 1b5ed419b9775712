import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallPhone } from '../../hooks/useCallPhone';
import type { Contact } from '../../services/api';
import { IconButton } from '../common';

interface CallButtonProps extends Contact {
  isPrimary?: boolean;
}

export function CallButton({ name, phone, isPrimary }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <IconButton
      icon={Phone}
      color={isPrimary ? 'onPrimary' : 'primary'}
      fill={isPrimary ? 'primary' : 'primaryTint'}
      label={t('ride.callName', { name })}
      onPress={() => callPhone(phone)}
    />
  );
}
