import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { colors, spacing } from '../../styles/theme';
import { AppText, Card, CategoryIcon, Stack, Tile } from '../common';

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  padding: 10px ${spacing.gap}px;
  background-color: ${colors.dangerTint};
`;

export function AmbulanceCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Container onPress={() => navigation.navigate('AmbulanceRequest')}>
      <Tile $size={44} $fill={colors.danger}>
        <CategoryIcon category="ambulance" size={30} color={colors.onPrimary} />
      </Tile>
      <Stack $fill $gap={0}>
        <AppText preset="heading" color="danger">
          {t('search.home.ambulance')}
        </AppText>
        <AppText preset="caption" color="textSecondary">
          {t('search.home.ambulanceHint')}
        </AppText>
      </Stack>
      <ChevronRight size={20} color={colors.danger} />
    </Container>
  );
}
