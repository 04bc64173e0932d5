import type {
  Notification,
  NotificationKind,
  NotificationSubkind,
} from '@tradesman/contract/api/notifications';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Award from 'lucide-react-native/icons/award';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Siren from 'lucide-react-native/icons/siren';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../../ui/tokens';

interface Look {
  icon: LucideIcon;
  tone: Tone;
}

const KIND_LOOKS: Record<NotificationKind, Look> = {
  new_request: { icon: CalendarPlus, tone: 'waiting' },
  status_change: { icon: CalendarDays, tone: 'primary' },
  reminder_24h: { icon: Bell, tone: 'primary' },
  reminder_2h: { icon: AlarmClock, tone: 'primary' },
  request_reminder: { icon: Clock, tone: 'waiting' },
  overdue: { icon: CircleQuestionMark, tone: 'waiting' },
  message: { icon: MessageCircle, tone: 'primary' },
  proposal: { icon: CalendarClock, tone: 'waiting' },
  enquiry: { icon: MessagesSquare, tone: 'waiting' },
  quote: { icon: Tag, tone: 'waiting' },
  invoice: { icon: ReceiptText, tone: 'primary' },
  payment: { icon: Banknote, tone: 'good' },
  work_record: { icon: NotebookPen, tone: 'primary' },
  due_again: { icon: BellRing, tone: 'primary' },
  problem: { icon: MessageSquareWarning, tone: 'danger' },
  on_my_way: { icon: Truck, tone: 'indigo' },
  running_late: { icon: ClockAlert, tone: 'waiting' },
  no_show: { icon: UserX, tone: 'danger' },
  review: { icon: Star, tone: 'primary' },
  qualification: { icon: Award, tone: 'waiting' },
  calendar: { icon: CalendarSync, tone: 'waiting' },
  account: { icon: UserCog, tone: 'muted' },
};

const SUBKIND_LOOKS: Record<NotificationSubkind, Look> = {
  confirmed: { icon: Check, tone: 'good' },
  started: { icon: Wrench, tone: 'indigo' },
  completed: { icon: CheckCheck, tone: 'primary' },
  declined: { icon: X, tone: 'danger' },
  cancelled: { icon: CalendarX, tone: 'danger' },
  expired: { icon: Hourglass, tone: 'muted' },
  withdrawn: { icon: Undo2, tone: 'muted' },
  disputed: { icon: Scale, tone: 'waiting' },
  urgent: { icon: Siren, tone: 'danger' },
  door_changed: { icon: DoorOpen, tone: 'primary' },
  client_left: { icon: UserMinus, tone: 'waiting' },
};

/** The icon says what it is about, and the tone how that went. A change of status says both by its subkind. */
export function lookOf({ kind, subkind }: Notification): Look {
  // A server can be newer than the app on a phone, and send what these tables lack.
  const ofKind = KIND_LOOKS[kind] ?? KIND_LOOKS.reminder_24h;
  const ofSubkind = subkind && SUBKIND_LOOKS[subkind];
  if (!ofSubkind) return ofKind;
  return kind === 'status_change' || subkind === 'urgent' ? ofSubkind : { ...ofKind, tone: ofSubkind.tone };
}
