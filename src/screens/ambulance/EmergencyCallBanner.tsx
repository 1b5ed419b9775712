import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { EmergencyCallSheet, TitleBlock, Touchable } from '../../components/common';
import { colors, radii, sizes } from '../../styles/theme';

const Banner = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${sizes.touchTarget}px;
  padding: 8px 12px;
  border-radius: ${radii.control}px;
  background-color: ${colors.dangerTint};
`;

export function EmergencyCallBanner(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner onPress={() => setIsOpen(true)}>
        <Phone size={18} color={colors.danger} />
        <TitleBlock preset="label" color="danger" title={t('ride.ambulance.lifeInDanger')} />
        <ChevronRight size={18} color={colors.danger} />
      </Banner>
      {isOpen && <EmergencyCallSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
