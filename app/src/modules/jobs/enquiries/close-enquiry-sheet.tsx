import { enquiriesApi } from '@tradesman/contract/api/enquiries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { RemoveSheet } from '../../../editing/remove-sheet';
import { Outcome } from '../../../ui/outcome';
import { useCloseWhen } from '../../../ui/use-close-when';

interface CloseEnquirySheetProps {
  id: string;
  /** Whether anyone who was asked may still answer. */
  isOpen: boolean;
  urgent?: boolean;
  onClose: () => void;
}

export function CloseEnquirySheet({ id, isOpen, urgent, onClose }: CloseEnquirySheetProps): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'close' });
  const closing = useSend(enquiriesApi.close, SHOWS_OWN_ERRORS);
  useCloseWhen(closing.isIdle && !isOpen, onClose);
  return (
    <RemoveSheet
      title={t(urgent ? 'urgentTitle' : 'title')}
      message={t(urgent ? 'urgentMessage' : 'message')}
      confirmLabel={t('confirm')}
      removal={closing}
      outcome={closing.isSuccess && <Outcome label={t('done')} />}
      onConfirm={() => closing.mutate({ params: { id } })}
      onClose={onClose}
    />
  );
}
