import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useLanguage } from '../../hooks/useLanguage';
import { useOpenMap } from '../../hooks/useOpenMap';
import type { ProviderDetail } from '../../services/api';
import { colors } from '../../styles/theme';
import { listBookableSchedules } from '../../utils/appointmentDraft';
import { translateAreaName } from '../../utils/areas';
import { AppText, Band, Button, Card, Row, Stack, Tag } from '../common';
import { NextSlots } from '../search/NextSlots';
import { ProviderOverview } from '../search/ProviderOverview';

// Two buttons share a line until a label needs more than half of it.
const ButtonSlot = styled.View`
  flex-grow: 1;
  min-width: 48%;
`;

export function ProviderProfile({ provider }: { provider: ProviderDetail }): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const openMap = useOpenMap();
  const language = useLanguage();
  const { specialties } = provider;
  const hasSpecialtyTags = specialties.length > 1;
  const instantConfirmation = listBookableSchedules(provider).some(
    schedule => schedule.instantConfirmation,
  );
  return (
    <Card>
      <ProviderOverview
        provider={{
          ...provider,
          instantConfirmation,
          specialties: hasSpecialtyTags ? [] : specialties,
        }}
      />
      {hasSpecialtyTags && (
        <Row $wrap $gap={6}>
          {specialties.map(specialty => (
            <Tag key={specialty} tone="primary" label={t(`category.specialty.${specialty}`)} />
          ))}
        </Row>
      )}
      {provider.description ? <AppText>{provider.description}</AppText> : null}
      <NextSlots provider={provider} />
      <Band $gap={8}>
        <MapPin size={16} color={colors.primary} />
        <Stack $fill>
          <AppText preset="label">
            {provider.addressText || translateAreaName(provider.city, language)}
          </AppText>
        </Stack>
      </Band>
      <Row $wrap $gap={8}>
        <ButtonSlot>
          <Button
            isCompact
            variant="outline"
            icon={Phone}
            label={t('common.call')}
            onPress={() => callPhone(provider.phone)}
          />
        </ButtonSlot>
        <ButtonSlot>
          <Button
            isCompact
            variant="outline"
            icon={Navigation}
            label={t('booking.shortcut.directions')}
            onPress={() => openMap(provider)}
          />
        </ButtonSlot>
      </Row>
    </Card>
  );
}
