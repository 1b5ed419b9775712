import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
      <Row $gap={8}>
        <Button
          isCompact
          flex={2}
          variant="outline"
          icon={Phone}
          label={t('common.call')}
          onPress={() => callPhone(provider.phone)}
        />
        <Button
          isCompact
          flex={3}
          variant="outline"
          icon={Navigation}
          label={t('search.detail.openMap')}
          onPress={() => openMap(provider)}
        />
      </Row>
    </Card>
  );
}
