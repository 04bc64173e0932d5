import { MAX_MESSAGE_PHOTOS, messagesApi, type Message } from '@tradesman/contract/api/messages';
import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../data/client';
import { useOnline } from '../../data/connection';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { LeaveGuard } from '../../ui/leave-guard';
import { Row } from '../../ui/row';
import { SettingsButton } from '../../ui/settings-button';
import { TextField } from '../../ui/text-field';
import { PhotoStrip } from '../photos/photo-strip';
import { useNewPhotos } from '../photos/use-new-photos';
import { useDraft } from './use-draft';

export function Composer({ jobId, messages }: { jobId: string; messages: Message[] }): ReactNode {
  const { t } = useTranslation(['messages', 'photos']);
  const online = useOnline();
  const { text, photoUrls, change, toMessage, removeSent } = useDraft(jobId, messages);
  const adding = useNewPhotos(MAX_MESSAGE_PHOTOS - photoUrls.length, (url) =>
    change({ photoUrls: [...new Set([...photoUrls, url])] }),
  );
  const sending = useSend(messagesApi.send, { ...SHOWS_OWN_ERRORS, onSuccess: removeSent });
  const hasArrived = messages.some(({ id }) => id === sending.variables?.body.id);
  const error = hasArrived ? null : sending.error;
  const refusal = (failedWith(error, 'invalid') && Object.values(error.fields)[0]) || error?.message;
  const isEmpty = !text.trim() && photoUrls.length === 0;

  return (
    <>
      <Banner tone="danger" message={refusal ?? adding.problem} />
      {adding.picker.refused && <SettingsButton />}
      <PhotoStrip
        scroll
        urls={photoUrls}
        onRemove={(url) => change({ photoUrls: photoUrls.filter((kept) => kept !== url) })}
      >
        {adding.tiles}
      </PhotoStrip>
      <Row align="end">
        <IconButton
          icon={Camera}
          variant="tinted"
          label={t('photos:add')}
          disabled={adding.room === 0 || !online}
          onPress={adding.picker.open}
        />
        <TextField
          grow
          multiline
          lines={1}
          hideLabel
          label={t('write')}
          placeholder={t('write')}
          value={text}
          onChangeText={(typed) => change({ text: typed })}
        />
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          label={t('send')}
          disabled={isEmpty || adding.busy || !online || (sending.isPending && !hasArrived)}
          onPress={() => {
            adding.picker.dismissProblem();
            sending.mutate({ params: { id: jobId }, body: toMessage() });
          }}
        />
      </Row>
      {adding.picker.sheet}
      <LeaveGuard when={adding.busy} />
    </>
  );
}
