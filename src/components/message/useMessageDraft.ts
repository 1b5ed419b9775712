import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { type Attachments, useAttachments } from '../../hooks/useAttachments';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import {
  getListMessagesQueryKey,
  type Message,
  type MessageInput,
  type MessagePage,
  sendMessage,
} from '../../services/api';
import { sendMessageBodyTextMax } from '../../services/api/generated/validation';
import { BOOKING_PATHS } from '../../services/realtime/invalidation';

type Thread = InfiniteData<MessagePage>;

interface MessageDraft {
  text: string;
  attachments: Attachments;
  isTooLong: boolean;
  canSend: boolean;
  isSending: boolean;
  error: unknown;
  setText(text: string): void;
  sendDraft(): void;
}

/** The refetch for message:new can finish before the response that carries message. */
function addToThread(thread: Thread, message: Message): Thread {
  const [newestPage, ...olderPages] = thread.pages;
  if (newestPage.items.some(({ id }) => id === message.id)) {
    return thread;
  }
  return {
    ...thread,
    pages: [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages],
  };
}

/** The message being written. It is cleared only once the server has stored it. */
export function useMessageDraft(bookingId: string): MessageDraft {
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  const [text, setText] = useState('');
  const attachments = useAttachments('attachment');
  const hasContent = text.trim() !== '' || attachments.items.length > 0;
  const isTooLong = text.length > sendMessageBodyTextMax;
  useDiscardConfirmation(hasContent);

  /** Keeps what the user added while a slow request was running. */
  function clearSentContent(sent: Required<MessageInput>): void {
    setText(current => (current.startsWith(sent.text) ? current.slice(sent.text.length) : current));
    for (const { id, url } of attachments.items) {
      if (url && sent.attachmentUrls.includes(url)) {
        attachments.remove(id);
      }
    }
  }

  const { mutate, isPending, error } = useCreateMutation(
    (input: Required<MessageInput>, options) => sendMessage(bookingId, input, options),
    {
      onSuccess(message, sent) {
        clearSentContent(sent);
        queryClient.setQueriesData<Thread>(
          { queryKey: getListMessagesQueryKey(bookingId) },
          thread => thread && addToThread(thread, message),
        );
        void invalidatePaths(BOOKING_PATHS);
      },
    },
  );

  return {
    text,
    attachments,
    isTooLong,
    canSend: hasContent && !isTooLong && !attachments.isIncomplete,
    isSending: isPending,
    error,
    setText,
    sendDraft: () => mutate({ text, attachmentUrls: attachments.urls }),
  };
}
