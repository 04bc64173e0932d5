import { isUrgentCall } from '@tradesman/contract/rules/enquiries';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobList } from '../../../data/jobs';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { itemsOf } from '../../../ui/paged-list';

/** Someone who has left their offers is likely to look for them where they asked. */
export function CallUnderWay(): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'ask' });
  const formats = useFormats();
  const call = itemsOf(useJobList('open').data).find(isUrgentCall);
  if (!call) return null;
  return (
    <Banner
      tone="waiting"
      message={t('underWay', { time: formats.time(call.localCreatedAt) })}
      trailing={
        <Button
          small
          variant="quiet"
          label={t('seeAnswers')}
          onPress={() => router.replace(`/job/${call.id}`)}
        />
      }
    />
  );
}
