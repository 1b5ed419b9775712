import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useUser } from '../../contexts/UserContext';
import { useNow } from '../../hooks/useNow';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { toLocalMoment } from '../../utils/calendar';
import { AppText, GradientHeader, Row, Stack, Touchable } from '../common';
import { InboxButton } from '../inbox/InboxButton';
import { OriginButton } from '../search/OriginButton';
import { OriginSheet } from '../search/OriginPicker';

const SearchButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: ${sizes.control}px;
  padding: 0px ${spacing.gap}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.surface};
`;

function getGreetingPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = toLocalMoment(now).hour();
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [givenName] = useUser().fullName.split(' ');
  const greetingPeriod = getGreetingPeriod(useNow(60_000));
  const [isOriginSheetOpen, setIsOriginSheetOpen] = useState(false);
  return (
    <GradientHeader>
      <Row>
        <Stack $fill $gap={0} $align="flex-start">
          <AppText role="heading" preset="title" color="onPrimary" numberOfLines={2}>
            {t(`search.greeting.${greetingPeriod}`, { name: givenName })}
          </AppText>
          <OriginButton color="onPrimary" onPress={() => setIsOriginSheetOpen(true)} />
        </Stack>
        <InboxButton isOnGradient />
      </Row>
      <SearchButton onPress={() => navigation.navigate('Search')}>
        <Search size={20} color={colors.primary} />
        <AppText preset="input" color="textSecondary" numberOfLines={1}>
          {t('search.placeholder')}
        </AppText>
      </SearchButton>
      {isOriginSheetOpen && <OriginSheet onClose={() => setIsOriginSheetOpen(false)} />}
    </GradientHeader>
  );
}
