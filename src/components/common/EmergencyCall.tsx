import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallPhone } from '../../hooks/useCallPhone';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './layout';
import { Sheet } from './Sheet';
import { TitleBlock } from './TitleBlock';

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
        <Card key={phone} onPress={() => callPhone(phone)}>
          <Row>
            <TitleBlock
              preset="display"
              color="danger"
              title={phone}
              subtitle={t(`common.emergency.${service}`)}
            />
            <IconTile icon={Phone} size={48} tone="failed" />
          </Row>
        </Card>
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
