import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isRetryable } from '../../services/api';
import type { PermissionName } from '../../services/platform/types';
import { radii, type Tone, tones } from '../../styles/theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Icon } from './Icon';
import { Row, Stack } from './layout';
import type { LabeledAction } from './SectionHeader';

const Container = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 10px 12px;
  border-radius: ${radii.control}px;
  background-color: ${({ $tone }) => tones[$tone].fill};
`;

interface NoticeProps {
  message: string;
  /** `failed` is announced as an alert. */
  tone?: Tone;
  icon?: Icon;
  action?: LabeledAction;
  /** Puts the action beside a short message where both fit, instead of under it. */
  isInline?: boolean;
}

export function Notice({
  message,
  tone = 'primary',
  icon,
  action,
  isInline,
}: NoticeProps): ReactElement {
  const isAlert = tone === 'failed';
  const NoticeIcon = icon ?? (isAlert ? CircleAlert : Info);
  const color = tones[tone].text;
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Container $tone={tone}>
      <Row
        accessible
        role={isAlert ? 'alert' : undefined}
        $gap={8}
        style={isInline ? styles.inlineMessage : styles.message}
      >
        <NoticeIcon size={18} color={color} />
        <Stack $fill>
          <AppText preset="label" style={{ color }}>
            {message}
          </AppText>
        </Stack>
      </Row>
      {action && (
        <View style={styles.action}>
          <Button isCompact variant="outline" {...action} />
        </View>
      )}
    </Container>
  );
}

/** Shows a failed write, with Retry after a timeout or a 5xx. Renders nothing without an error. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const action =
    onRetry && isRetryable(error) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Notice isInline tone="failed" message={getErrorMessage(error)} action={action} />;
}

/** Explains a denied permission, names the alternative and offers the system settings. */
export function PermissionNotice({ permission }: { permission: PermissionName }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const message = t(`common.permission.${permission}`);
  useAnnouncement(message);
  return (
    <Notice
      tone="waiting"
      icon={ShieldAlert}
      message={message}
      action={{ label: t('common.permission.openSettings'), onPress: permissions.openSettings }}
    />
  );
}

const styles = StyleSheet.create({
  message: { width: '100%' },
  inlineMessage: { flexGrow: 100, flexShrink: 1, flexBasis: 180 },
  action: { flexGrow: 1, flexShrink: 1 },
});
