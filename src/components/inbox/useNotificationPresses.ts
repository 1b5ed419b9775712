import { useEffect } from 'react';
import { z } from 'zod';
import { useServices } from '../../contexts/RuntimeContext';
import { NotificationType } from '../../services/api';
import { useMarkInboxRead } from './inboxQueries';
import { openNotificationTarget } from './notificationTarget';

const pressDataSchema = z.object({
  source: z.enum(['inbox', 'reminder']),
  id: z.string().optional(),
  type: z.enum(NotificationType).optional(),
  bookingId: z.string().optional(),
  slotStart: z.string().optional(),
});

/** Opens the subject of a pressed alert or reminder. A job offer's press belongs to DriverListener. */
export function useNotificationPresses(): void {
  const { notifications } = useServices();
  const { mutate: markRead } = useMarkInboxRead();
  useEffect(
    () =>
      notifications.subscribeToPresses(data => {
        const link = pressDataSchema.safeParse(data).data;
        if (link) {
          openNotificationTarget(link);
        }
        if (link?.id) {
          markRead({ data: { notificationId: link.id } });
        }
      }),
    [notifications, markRead],
  );
}
