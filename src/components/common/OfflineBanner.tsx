import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { hasErrorCode } from '../../services/api';
import { colors } from '../../styles/theme';
import { AppText } from './AppText';
import { Row } from './layout';
import type { QueryState } from './QueryContent';

const Container = styled(Row)`
  justify-content: center;
  padding: 8px 16px;
  background-color: ${colors.text};
`;

function getSavedAt(query?: QueryState): number | undefined {
  return query?.data === undefined ? undefined : query.dataUpdatedAt;
}

/** True while the device is offline, or while query shows cached data after a failed refetch. */
export function useHasOfflineBanner(query?: QueryState): boolean {
  return !useIsOnline() || Boolean(query?.isError && getSavedAt(query));
}

export function OfflineBanner({ query }: { query?: QueryState }): ReactElement | null {
  const isOnline = useIsOnline();
  if (!useHasOfflineBanner(query)) {
    return null;
  }
  return (
    <Banner
      isOffline={!isOnline || hasErrorCode(query?.error, 'no_connection')}
      savedAt={getSavedAt(query)}
    />
  );
}

function Banner({ isOffline, savedAt }: { isOffline: boolean; savedAt?: number }): ReactElement {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatter();
  const now = useNow(60_000);
  const status = t(isOffline ? 'common.offline' : 'common.notUpdated');
  useAnnouncement(status);
  return (
    <Container accessible role="status" $gap={8}>
      <WifiOff size={16} color={colors.onPrimary} />
      <AppText preset="label" color="onPrimary">
        {savedAt ? t('common.savedAt', { status, time: formatElapsed(savedAt, now) }) : status}
      </AppText>
    </Container>
  );
}
