import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLanguage } from '../../hooks/useLanguage';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { type ColorName, colors } from '../../styles/theme';
import { findNearestArea, translateAreaName } from '../../utils/areas';
import { AppText, Touchable } from '../common';

// The negative margin keeps the 44 dp touch target from adding to the height of its line.
const Container = styled(Touchable)`
  flex-shrink: 1;
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 11px 0px;
  margin: -11px 0px;
`;

function useOriginName(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { origin, isLocating } = useSearchOrigin();
  if (!origin) {
    return t(isLocating ? 'location.locating' : 'search.origin.choose');
  }
  if (origin.kind === 'city') {
    return translateAreaName(origin.city, language);
  }
  return findNearestArea(origin.position)?.[language] ?? t('location.current');
}

/** Names the search origin. */
export function OriginButton({
  color,
  onPress,
}: {
  color: ColorName;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const originName = useOriginName();
  return (
    <Container
      aria-label={t('search.origin.label', { origin: originName })}
      onPress={() => onPress()}
    >
      <MapPin size={15} color={colors[color]} />
      <AppText preset="label" color={color} numberOfLines={1}>
        {originName}
      </AppText>
      <ChevronDown size={16} color={colors[color]} />
    </Container>
  );
}
