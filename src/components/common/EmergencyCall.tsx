import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallPhone } from '../../hooks/useCallPhone';
import { AppText } from './AppText';
import { Button } from './Button';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

const EMERGENCY_NUMBERS = [
  { service: 'redCross', phone: '907' },
  { service: 'addisAbaba', phone: '939' },
] as const;

/** Works signed out and offline. */
export function EmergencyCallSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <Sheet title={t('common.emergency.title')} onClose={onClose}>
      {EMERGENCY_NUMBERS.map(({ service, phone }) => (
        <MenuRow
          key={phone}
          isDestructive
          icon={Phone}
          title={phone}
          subtitle={t(`common.emergency.${service}`)}
          onPress={() => callPhone(phone)}
        />
      ))}
      <AppText color="textSecondary" align="center">
        {t('common.emergency.hint')}
      </AppText>
    </Sheet>
  );
}

export function EmergencyCallButton({
  variant = 'danger',
}: {
  variant?: 'danger' | 'dangerOutline' | 'dangerText';
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon={Phone}
        label={t('common.emergency.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EmergencyCallSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
