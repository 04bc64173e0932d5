import type { Booking } from '@tradesman/contract/api/bookings';
import { diaryApi } from '@tradesman/contract/api/diary';
import { NO_SITE, ownJobsApi } from '@tradesman/contract/api/own-jobs';
import { positionOf } from '@tradesman/contract/rules/job-position';
import { DEFAULT_SLOT_MINUTES } from '@tradesman/contract/rules/working-hours';
import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useBooking } from '../../../data/bookings';
import { useJobChange } from '../../../data/jobs';
import { useClientPlaces } from '../../../data/planning';
import { useNow } from '../../../data/session';
import { useOwnProfile, useOwnServices } from '../../../data/tradespeople';
import { useStored } from '../../../data/use-stored';
import { SaveButton, savingStateOf } from '../../../editing/save-button';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { ErrorState } from '../../../ui/error-state';
import { LeaveGuard } from '../../../ui/leave-guard';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { SwitchRow } from '../../../ui/switch-row';
import { useOwnZoneNote } from '../../diary/use-zone-note';
import { ClientRow, type ChosenClient } from './client-row';
import { NotesRow } from './notes-row';
import { siteOf, SiteRow } from './site-row';
import { useVisitPlan } from './use-visit-plan';
import { VisitChoice } from './visit-choice';
import { WorkRow, type Work } from './work-row';

const { date, startTime } = diaryApi.checkTime.query.shape;
const gapInLink = z.object({ date, startTime });

/** Its link may name a `clientId` or an earlier booking to start `from`, and a `date` with a `startTime`. */
export function AddJobScreen(): ReactNode {
  const { t } = useTranslation(['ownJobs', 'tradespeople']);
  const profile = useOwnProfile();
  const { from } = useLocalSearchParams<{ from?: string }>();
  const earlier = useBooking(from);
  const awaitsEarlier = !!from && !earlier.data;
  if (profile.data && !awaitsEarlier)
    return <JobForm timezone={profile.data.timezone} earlier={earlier.data} />;
  const action = { label: t('tradespeople:checklist.profile'), onPress: () => router.push('/pro/profile') };
  return (
    <Screen back title={t('add')}>
      <Loaded<unknown> query={awaitsEarlier ? earlier : profile}>
        {() => (
          <EmptyState
            icon={MapPin}
            title={t('needsProfile')}
            message={t('needsProfileHint')}
            action={action}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function workOf({ serviceName: title, durationMinutes, serviceId }: Booking): Work {
  return { title, durationMinutes, serviceId: serviceId ?? undefined };
}

function JobForm({ timezone, earlier }: { timezone: string; earlier: Booking | undefined }): ReactNode {
  const { t } = useTranslation(['ownJobs', 'door']);
  const formats = useFormats();
  const now = useNow();
  const zoneNote = useOwnZoneNote();
  const link = useLocalSearchParams<{ clientId?: string }>();
  const clientId = earlier?.clientId ?? link.clientId;
  const services = useOwnServices().data?.items;
  const [client, setClient] = useState<ChosenClient | undefined>(
    clientId ? { id: clientId, name: '' } : undefined,
  );
  const [work, setWork] = useState(earlier && workOf(earlier));
  const [chosenSite, setSite] = useState(earlier?.addressLine ? siteOf(earlier) : undefined);
  const [description, setDescription] = useState('');
  const [sendsLink, setSendsLink] = useStored<boolean>('sends-job-links');
  const history = useClientPlaces(client?.id);
  const { name, jobCount, places = [] } = history.data ?? {};
  const site = chosenSite ?? places[0] ?? NO_SITE;
  const plan = useVisitPlan({
    isReady: !!work && !history.isPending,
    durationMinutes: work?.durationMinutes ?? DEFAULT_SLOT_MINUTES,
    position: positionOf(site),
    gap: gapInLink.safeParse(link).data,
  });
  const add = useJobChange(ownJobsApi.add);

  function changeClient(other: ChosenClient): void {
    setClient(other);
    if (places.some(({ addressLine }) => addressLine === site.addressLine)) setSite(undefined);
  }

  const [first] = plan.slots;
  const body = client &&
    work &&
    first && {
      ...site,
      clientId: client.id,
      title: work.title,
      // An earlier job's service may have been removed since.
      serviceId: services?.every(({ id }) => id !== work.serviceId) ? undefined : work.serviceId,
      description,
      visits: plan.slots.map(({ start, end }) => ({ start, end })),
    };
  // A refusal was of what had been sent, so it goes once the user changes that.
  const afterChange =
    <Value,>(change: (value: Value) => void) =>
    (value: Value): void => {
      if (add.error) add.reset();
      change(value);
    };

  const footer = (
    <SaveButton
      formState={savingStateOf(add)}
      label={
        first
          ? t('addFor', { count: plan.slots.length, when: formats.dateAndTime(first.localStart, now) })
          : t('addJob')
      }
      disabled={!body || add.isSuccess}
      onPress={() =>
        body &&
        add.mutate(
          { body },
          {
            onSuccess: ({ bookings }) =>
              router.replace(`/booking/${bookings[0]?.id}${sendsLink ? '?share=link' : ''}`),
          },
        )
      }
    />
  );
  return (
    <Screen back title={t('add')} overline={zoneNote} footer={footer}>
      <Card divided>
        <ClientRow
          client={client && { id: client.id, name: name ?? client.name }}
          detail={jobCount ? t('client.earlierJobs', { count: jobCount }) : undefined}
          onChange={afterChange(changeClient)}
        />
        {client && <WorkRow work={work} onChange={afterChange(setWork)} />}
        {client && <SiteRow site={site} known={places} onChange={afterChange(setSite)} />}
      </Card>
      {history.error && <ErrorState compact error={history.error} onRetry={history.refetch} />}
      {work && (
        <>
          <VisitChoice
            plan={{
              ...plan,
              chooseBest: afterChange(plan.chooseBest),
              setPicked: afterChange(plan.setPicked),
            }}
            timezone={timezone}
          />
          <Card divided>
            <NotesRow
              notes={{ ...site, description }}
              onChange={afterChange(({ description: typed, ...door }) => {
                setDescription(typed);
                setSite({ ...site, ...door });
              })}
            />
            <SwitchRow
              icon={Share2}
              label={t('door:link.offer', { name: name ?? client?.name ?? '' })}
              hint={t('door:link.offerHint')}
              value={!!sendsLink}
              onChange={setSendsLink}
            />
          </Card>
        </>
      )}
      <LeaveGuard when={!!work && !add.isPending && !add.isSuccess} />
    </Screen>
  );
}
