import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  sendMessageBodyAttachmentUrlsMax,
  sendMessageBodyTextMax,
} from '../../services/api/generated/validation';
import { ErrorNotice, IconButton, Notice, Row, Stack, TextBox } from '../common';
import { AttachmentRow } from '../photo/AttachmentRow';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { useMessageDraft } from './useMessageDraft';

export function MessageComposer({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { attachments, ...draft } = useMessageDraft(bookingId);
  return (
    <>
      <ErrorNotice error={draft.error} onRetry={draft.canSend ? draft.sendDraft : undefined} />
      {draft.isTooLong && (
        <Notice
          tone="failed"
          message={t('common.validation.tooLong', { limit: sendMessageBodyTextMax })}
        />
      )}
      {attachments.items.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.attachments}>
          <Stack $gap={8}>
            {attachments.items.map((item, index) => (
              <AttachmentRow key={item.id} attachments={attachments} index={index} />
            ))}
          </Stack>
        </ScrollView>
      )}
      <Row $gap={8} $align="flex-end">
        <IconButton
          icon={Paperclip}
          fill="primaryTint"
          label={t('message.attach')}
          isDisabled={attachments.items.length >= sendMessageBodyAttachmentUrlsMax}
          onPress={() => setIsSheetOpen(true)}
        />
        <Stack $fill>
          <TextBox
            multiline
            isCompact
            fill="background"
            aria-label={t('message.write')}
            placeholder={t('message.write')}
            hasError={draft.isTooLong}
            value={draft.text}
            onChangeText={draft.setText}
          />
        </Stack>
        <IconButton
          icon={SendHorizontal}
          color="onPrimary"
          fill="primary"
          label={t('message.send')}
          isBusy={draft.isSending}
          isDisabled={!draft.canSend}
          onPress={draft.sendDraft}
        />
      </Row>
      {isSheetOpen && (
        <PhotoSourceSheet
          allowsPdf
          title={t('message.attach')}
          onPick={attachments.add}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

// The input stays above the keyboard on a small phone, with five files attached.
const styles = StyleSheet.create({ attachments: { flexGrow: 0, maxHeight: 112 } });
