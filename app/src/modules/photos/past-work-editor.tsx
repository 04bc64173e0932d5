import { MAX_PAST_WORK_PHOTOS, photosApi } from '@tradesman/contract/api/photos';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePastWork } from '../../data/photos';
import { useUser } from '../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { Loaded } from '../../ui/loaded';
import { Section } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { PhotoEditor } from './photo-editor';
import { RemovePhotoSheet } from './remove-photo-sheet';

export function PastWorkEditor(): ReactNode {
  const { t } = useTranslation('photos');
  const pastWork = usePastWork(useUser().id);
  const addition = useSend(photosApi.addPastWork, SHOWS_OWN_ERRORS);
  const removal = useSend(photosApi.removePastWork, SHOWS_OWN_ERRORS);
  const [removingId, setRemovingId] = useState<string>();
  const close = (): void => setRemovingId(undefined);

  return (
    <Section title={t('pastWork.title')} hint={t('pastWork.hint', { max: MAX_PAST_WORK_PHOTOS })}>
      <Loaded query={pastWork} skeleton={<Skeleton count={1} />}>
        {({ photoUrls }) => (
          <PhotoEditor
            label={t('pastWork.title')}
            hideLabel
            urls={photoUrls}
            max={MAX_PAST_WORK_PHOTOS}
            onAdd={(photoUrl) => addition.mutateAsync({ body: { photoUrl } })}
            onRemove={(url) => setRemovingId(url.split('/').pop())}
          />
        )}
      </Loaded>
      {!!removingId && (
        <RemovePhotoSheet
          removal={removal}
          onConfirm={() => removal.mutate({ params: { id: removingId } }, { onSuccess: close })}
          onClose={close}
        />
      )}
    </Section>
  );
}
