import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/RuntimeContext';
import type { ProviderDetail } from '../../services/api';
import { radii } from '../../styles/theme';
import { Button, Notice, SectionHeader } from '../common';
import { ReportSheet } from '../report/ReportSheet';
import { ProviderReviews } from '../review/ProviderReviews';
import { CatalogPreview } from './CatalogPreview';
import { ProviderHours } from './ProviderHours';
import { ProviderProfile } from './ProviderProfile';
import { ServicePriceList } from './ServicePriceList';

// The map takes no touches, so that a drag over it scrolls the screen.
const MapFrame = styled.View`
  height: 150px;
  overflow: hidden;
  border-radius: ${radii.card}px;
  pointer-events: none;
`;

interface ProviderSectionsProps {
  provider: ProviderDetail;
  isOwnBusiness: boolean;
}

export function ProviderSections({ provider, isOwnBusiness }: ProviderSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { id, name, lat, lng, bookingKind } = provider;
  const takesAppointments = bookingKind === 'appointment';
  const hasServices = takesAppointments || provider.catalog.items.length > 0;
  return (
    <>
      {isOwnBusiness && <Notice message={t('search.detail.ownBusiness')} />}
      <ProviderProfile provider={provider} />
      {bookingKind === 'order' ? (
        <CatalogPreview provider={provider} />
      ) : (
        hasServices && (
          <ServicePriceList provider={provider} isBookable={takesAppointments && !isOwnBusiness} />
        )
      )}
      <ProviderHours provider={provider} />
      {MapView && (
        <>
          <SectionHeader title={t('search.detail.location')} />
          <MapFrame>
            <MapView
              pins={[{ id, lat, lng, label: name, kind: 'provider' }]}
              focusPoints={[{ lat, lng }]}
            />
          </MapFrame>
        </>
      )}
      <ProviderReviews provider={provider} />
      {!isOwnBusiness && (
        <Button
          isCompact
          variant="dangerText"
          icon={Flag}
          label={t('search.detail.report')}
          onPress={() => setIsReportOpen(true)}
        />
      )}
      {isReportOpen && (
        <ReportSheet providerId={id} subjectName={name} onClose={() => setIsReportOpen(false)} />
      )}
    </>
  );
}
