import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../services/api';
import { Button, Card, IconTile, Row, TitleBlock } from '../common';
import { OwnReviewCard } from './OwnReviewCard';
import { ReviewSheet } from './ReviewSheet';

/** A booking's review, or the Review button while the server allows one. */
export function ReviewSection({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  if (booking.review) {
    return <OwnReviewCard review={booking.review} title={t('review.own')} />;
  }
  return booking.allowedActions.includes('review') ? <ReviewPrompt booking={booking} /> : null;
}

function ReviewPrompt({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <Row>
        <IconTile icon={Star} tone="waiting" />
        <TitleBlock title={t('review.prompt')} subtitle={t('review.promptHint')} />
      </Row>
      <Button isCompact label={t('review.write')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReviewSheet
          bookingId={booking.id}
          providerName={booking.provider?.name ?? ''}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
