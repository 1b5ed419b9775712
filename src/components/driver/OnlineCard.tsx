import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import { AppText, ErrorNotice, OfflineBanner, Row, Stack, SwitchRow } from '../common';
import { InboxButton } from '../inbox/InboxButton';
import { usePresence } from './driverQueries';
import type { OnlineSwitch } from './useOnlineSwitch';

const dotColorByStatus = {
  online: colors.success,
  offline: colors.controlOff,
  unreachable: colors.danger,
};

export function OnlineCard({ setOnline, isPending, error }: OnlineSwitch): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { query, status } = usePresence();
  const isOn = status !== 'offline';
  const indicator = isPending ? (
    <ActivityIndicator aria-hidden color={colors.primary} />
  ) : (
    <View style={[styles.dot, { backgroundColor: dotColorByStatus[status] }]} />
  );
  return (
    <View style={[styles.card, { marginTop: insets.top + spacing.gap }]}>
      <Row $gap={6} style={styles.row}>
        <Stack $fill>
          {query.data ? (
            <SwitchRow
              title={t(`driver.status.${status}`)}
              leading={indicator}
              isOn={isOn}
              isDisabled={isPending}
              onChange={setOnline}
            />
          ) : (
            <AppText preset="button">{t('common.tabs.jobs')}</AppText>
          )}
        </Stack>
        <InboxButton />
      </Row>
      {error ? (
        <View style={styles.error}>
          <ErrorNotice error={error} onRetry={() => setOnline(!isOn)} />
        </View>
      ) : (
        <OfflineBanner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    overflow: 'hidden',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: { paddingVertical: 6, paddingLeft: spacing.gutter, paddingRight: 8 },
  error: { padding: 8, paddingTop: 0 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
