import { useQueryClient } from '@tanstack/react-query';
import { personAtTheDoor } from '@tradesman/contract/rules/whom-to-call';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithClientPhone } from '../../../data/clients';
import { useJobLink } from '../../../data/job-links';
import { jobIdOf } from '../../../data/jobs';
import { useSession } from '../../../data/session';
import { useHasLayers } from '../../../ui/layers';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { newsForClients, type News } from './client-news';
import { ReadyText } from './ready-text';
import { useTextAbout } from './use-text-about';

/** Offers the texts that a change to an own job calls for. It stands above the screens, as the change may remove its card. */
export function ClientTexts(): ReactNode {
  const { t } = useTranslation('door', { keyPrefix: 'tell' });
  const { api } = useSession();
  const changes = useQueryClient().getMutationCache();
  const [due, setDue] = useState<News[]>();
  const [shown, setShown] = useState<News[]>();
  useEffect(
    () =>
      changes.subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const { meta, state } = event.mutation;
        if (!meta?.endpoint) return;
        newsForClients(meta.endpoint, state.data, state.variables, api).then(
          (news) => news.length > 0 && setDue(news),
          (error: Error) => showToast('error', error.message),
        );
      }),
    [changes, api],
  );

  // The sheet that made the change closes first.
  if (!useHasLayers() && due) {
    setShown(due);
    setDue(undefined);
  }
  if (!shown) return null;
  return (
    <Sheet title={t('title', { count: shown.length })} onClose={() => setShown(undefined)}>
      <Text color="muted">{t('why')}</Text>
      {shown.map((news) => (
        <TextsOf key={news.about.id} {...news} />
      ))}
    </Sheet>
  );
}

function TextsOf({ about, kind, count }: News): ReactNode {
  const link = useJobLink(jobIdOf(about));
  const text = useTextAbout(about, kind, count);
  const { displayName: name, phone } = useWithClientPhone(about).customer;
  const atTheDoor = personAtTheDoor(about);
  return (
    <>
      <ReadyText to={{ name, phone }} text={text} url={link.data?.url} busy={link.isLoading} />
      {/* Without the link, through which the client's quotes can be accepted. */}
      {atTheDoor && <ReadyText to={atTheDoor} text={text} />}
    </>
  );
}
