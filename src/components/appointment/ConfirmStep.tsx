import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import User from 'lucide-react-native/icons/user';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/UserContext';
import type { AppointmentForm } from '../../hooks/useAppointmentForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { translateAreaName } from '../../utils/areas';
import { ValueBand } from '../booking/ValueBand';
import { Card, DetailRow, Notice } from '../common';
import { SlotBand } from './SlotBand';

export function ConfirmStep({ form }: { form: AppointmentForm }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { slotStart, service } = form.draft;
  return (
    <>
      <Card>
        {slotStart ? <SlotBand slotStart={slotStart} /> : null}
        <DraftDetails form={form} />
        {service && (
          <ValueBand label={t('booking.payAtVisit')} value={formatter.formatMoney(service.price)} />
        )}
      </Card>
      {form.schedule?.instantConfirmation ? (
        <Notice tone="done" icon={Zap} message={t('appointment.instantNotice')} />
      ) : (
        <Notice icon={Hourglass} message={t('appointment.requestNotice')} />
      )}
    </>
  );
}

function DraftDetails({ form }: { form: AppointmentForm }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const user = useUser();
  const language = useLanguage();
  const { provider, draft, schedule, familyMember, attachments } = form;
  const place =
    draft.fulfilment === 'home'
      ? { value: t('appointment.atHome'), note: draft.location?.place.text }
      : { value: provider.addressText, note: translateAreaName(provider.city, language) };
  return (
    <>
      {schedule?.name ? (
        <DetailRow icon={Stethoscope} label={t('booking.field.schedule')} value={schedule.name} />
      ) : null}
      <DetailRow
        icon={User}
        label={t('appointment.steps.patient')}
        value={familyMember?.name ?? user.fullName}
        note={familyMember && formatter.formatAge(familyMember.birthDate)}
      />
      <DetailRow icon={MapPin} label={t('appointment.where')} {...place} />
      {draft.notes.trim() !== '' && (
        <DetailRow icon={FileText} label={t('appointment.notes')} value={draft.notes.trim()} />
      )}
      {attachments.urls.length > 0 && (
        <DetailRow
          icon={Paperclip}
          label={t('appointment.photos')}
          value={String(attachments.urls.length)}
        />
      )}
    </>
  );
}
