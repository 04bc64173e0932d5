import { calendarsApi } from '@tradesman/contract/api/calendars';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarFeed } from '../../data/account';
import { useOnline } from '../../data/connection';
import { useSend } from '../../data/use-endpoint';
import { useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { FeedLink } from './feed-link';

export function CalendarFeedScreen(): ReactNode {
  const { t } = useTranslation('day', { keyPrefix: 'feed' });
  const formats = useFormats();
  const online = useOnline();
  const state = useCalendarFeed();
  // The server keeps only a hash, so the link can be shown until this screen closes and never again.
  const [url, setUrl] = useState<string>();
  const create = useSend(calendarsApi.createFeed, { onSuccess: (feed) => setUrl(feed.url) });
  const remove = useSend(calendarsApi.removeFeed, { onSuccess: () => setUrl(undefined) });
  const [asked, setAsked] = useState<'replace' | 'turnOff'>();
  const change = asked === 'replace' ? create : remove;
  const close = (): void => setAsked(undefined);

  const footer = state.data?.createdAt === null && !url && (
    <Button
      label={t('create')}
      busy={create.isPending}
      disabled={!online}
      onPress={() => create.mutate({})}
    />
  );
  return (
    <Screen back title={t('title')} footer={footer}>
      <Loaded query={state} skeleton={<Skeleton count={1} />}>
        {({ createdAt }) => (
          <>
            {url ? (
              <FeedLink url={url} />
            ) : (
              <EmptyState icon={CalendarSync} title={t('purpose')} message={t('explanation')} />
            )}
            <Banner tone="muted" icon={KeyRound} message={t('caution')} />
            {createdAt !== null && (
              <Stack gap={2}>
                {!url && (
                  <Banner
                    tone="good"
                    message={t('on', { date: formats.dateWithYear(onDeviceClock(createdAt)) })}
                  />
                )}
                <Button
                  variant="quiet"
                  label={t('replace.action')}
                  disabled={!online}
                  onPress={() => setAsked('replace')}
                />
                <Button
                  variant="quietDanger"
                  label={t('turnOff.action')}
                  disabled={!online}
                  onPress={() => setAsked('turnOff')}
                />
              </Stack>
            )}
          </>
        )}
      </Loaded>
      {asked && (
        <ConfirmSheet
          danger
          title={t(`${asked}.title`)}
          message={t('consequence')}
          confirmLabel={t(`${asked}.confirm`)}
          busy={change.isPending}
          onConfirm={() => change.mutate({}, { onSettled: close })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
