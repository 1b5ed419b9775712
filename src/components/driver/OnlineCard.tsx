import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import { AppText, OfflineBanner, Row, Stack, SwitchRow } from '../common';
import { InboxButton } from '../inbox/InboxButton';
import { usePresence } from './driverQueries';
import type { OnlineSwitch } from './useOnlineSwitch';

const dotColors = {
  online: colors.success,
  offline: colors.controlOff,
  unreachable: colors.danger,
};

export function OnlineCard({ setOnline, isPending }: OnlineSwitch): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { query, status } = usePresence();
  const indicator = isPending ? (
    <ActivityIndicator aria-hidden color={colors.primary} />
  ) : (
    <View style={[styles.dot, { backgroundColor: dotColors[status] }]} />
  );
  return (
    <View style={[styles.card, { marginTop: insets.top + spacing.gap }]}>
      <Row $gap={6} style={styles.row}>
        <Stack $fill>
          {query.data ? (
            <SwitchRow
              title={t(`driver.status.${status}`)}
              leading={indicator}
              isOn={status !== 'offline'}
              isDisabled={isPending}
              onChange={setOnline}
            />
          ) : (
            <AppText preset="button">{t('common.tabs.jobs')}</AppText>
          )}
        </Stack>
        <InboxButton />
      </Row>
      <OfflineBanner />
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
  dot: { width: 10, height: 10, borderRadius: 5 },
});
