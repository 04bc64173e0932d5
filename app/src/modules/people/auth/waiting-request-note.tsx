import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaitingRequest } from '../../../data/waiting-request';
import { Banner } from '../../../ui/banner';
import { IconButton } from '../../../ui/icon-button';

export function WaitingRequestNote(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'waitingRequest' });
  const { request, isFormOpen, forget } = useWaitingRequest();
  if (!request) return null;
  return (
    <Banner
      icon={CalendarCheck}
      title={request.summary}
      message={t(isFormOpen ? 'sentNext' : 'kept')}
      trailing={!isFormOpen && <IconButton icon={X} label={t('discard')} onPress={forget} />}
    />
  );
}
