import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('bookings');
  return count > 0 && <Badge tone="primary" icon={MessageCircle} label={t('awaiting.messages', { count })} />;
}
