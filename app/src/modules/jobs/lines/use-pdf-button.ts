import { useQueryClient } from '@tanstack/react-query';
import { businessApi, type Business } from '@tradesman/contract/api/business';
import { papersApi } from '@tradesman/contract/api/papers';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useEffectEvent, useRef, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useSession, useUser } from '../../../data/session';
import { useDownload } from '../../../data/use-download';
import { readOf } from '../../../data/use-endpoint';
import { useInFront } from '../../../data/use-in-front';
import type { Button } from '../../../ui/button';
import { showToast } from '../../../ui/toast';
import { useBusy } from '../../../ui/use-busy';

/** A tradesperson who has given no business details is asked for them first, and the PDF follows on their return. */
export function usePdfButton(
  paper: 'invoice' | 'quote',
  id: string,
  fileName: string,
): ComponentProps<typeof Button> {
  const { t } = useTranslation('invoices');
  const details = readOf(useSession().api, businessApi.get, {});
  const { role, suspensionReason } = useUser();
  const client = useQueryClient();
  const download = useDownload(papersApi[paper], `${fileName}.pdf`);
  const awaitsDetails = useRef(false);

  const [isChecking, open] = useBusy(async () => {
    if (role === 'tradesperson' && !suspensionReason)
      awaitsDetails.current = (await client.fetchQuery(details)).legalName === null;
    if (awaitsDetails.current) router.push('/pro/business-details?for=pdf');
    else download.mutate({ params: { id } });
  });

  const onReturn = useEffectEvent(() => {
    if (awaitsDetails.current && client.getQueryData<Business>(details.queryKey)?.legalName)
      download.mutate({ params: { id } });
    awaitsDetails.current = false;
  });
  const inFront = useInFront();
  useEffect(() => {
    if (inFront) onReturn();
  }, [inFront]);

  return {
    small: true,
    variant: 'quiet',
    icon: FileText,
    label: t('file.pdf'),
    busy: isChecking || download.isPending,
    disabled: !useOnline(),
    onPress: () => open().catch((error: Error) => showToast('error', error.message)),
  };
}
