import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileBadge from 'lucide-react-native/icons/file-badge';
import Flag from 'lucide-react-native/icons/flag';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Zap from 'lucide-react-native/icons/zap';
import type { NotificationType } from '../../services/api';
import type { Tone } from '../../styles/theme';
import type { Icon } from '../common';

export const tileByNotificationType: Record<NotificationType, { icon: Icon; tone: Tone }> = {
  booking_requested: { icon: CalendarPlus, tone: 'waiting' },
  booking_confirmed: { icon: CalendarCheck, tone: 'accepted' },
  booking_accepted: { icon: CalendarCheck, tone: 'accepted' },
  booking_rejected: { icon: CalendarX, tone: 'failed' },
  booking_started: { icon: CirclePlay, tone: 'accepted' },
  booking_completed: { icon: CircleCheck, tone: 'done' },
  booking_cancelled: { icon: CalendarX, tone: 'failed' },
  booking_expired: { icon: TimerOff, tone: 'neutral' },
  booking_no_show: { icon: UserX, tone: 'neutral' },
  booking_rescheduled: { icon: CalendarClock, tone: 'waiting' },
  earlier_slot: { icon: Zap, tone: 'done' },
  quote_sent: { icon: ReceiptText, tone: 'waiting' },
  quote_confirmed: { icon: ReceiptText, tone: 'done' },
  message_received: { icon: MessageCircle, tone: 'primary' },
  ride_assigned: { icon: CarFront, tone: 'accepted' },
  ride_arrived: { icon: MapPinCheck, tone: 'done' },
  ride_failed: { icon: TriangleAlert, tone: 'failed' },
  job_cancelled: { icon: CarFront, tone: 'failed' },
  application_submitted: { icon: FileBadge, tone: 'waiting' },
  application_approved: { icon: BadgeCheck, tone: 'done' },
  application_rejected: { icon: FileBadge, tone: 'failed' },
  report_submitted: { icon: Flag, tone: 'failed' },
  fleet_requested: { icon: UserPlus, tone: 'waiting' },
  fleet_confirmed: { icon: UserCheck, tone: 'done' },
  fleet_removed: { icon: UserMinus, tone: 'neutral' },
};
