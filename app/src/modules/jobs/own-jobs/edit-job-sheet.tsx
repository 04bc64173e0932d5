import type { Booking } from '@tradesman/contract/api/bookings';
import { ownJobDetails, ownJobsApi, type JobSite } from '@tradesman/contract/api/own-jobs';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useJobChange } from '../../../data/jobs';
import { useClientPlaces } from '../../../data/planning';
import { useSchemaForm } from '../../../data/use-schema-form';
import { SaveSheet } from '../../../editing/save-sheet';
import { Card } from '../../../ui/card';
import { FormTextField } from '../../../ui/form-fields';
import { ClientRow, type ChosenClient } from './client-row';
import { NotesRow } from './notes-row';
import { siteOf, SiteRow } from './site-row';

const jobForm = z
  .object({
    title: ownJobDetails.shape.title,
    description: z.string(),
    client: z.custom<ChosenClient>(),
    site: z.custom<JobSite>(),
  })
  .transform(({ client, site, ...words }) => ({ ...words, ...site, clientId: client.id }));

export function EditJobSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const { t } = useTranslation('ownJobs');
  const { control, formState, submitTo } = useSchemaForm(jobForm, {
    title: booking.serviceName,
    description: booking.description,
    client: { id: booking.clientId, name: booking.customer.displayName },
    site: siteOf(booking),
  });
  const { field: client } = useController({ control, name: 'client' });
  const { field: site } = useController({ control, name: 'site' });
  const { field: description } = useController({ control, name: 'description' });
  const known = useClientPlaces(client.value.id).data?.places ?? [];
  const edit = useJobChange(ownJobsApi.edit);
  const submit = submitTo((body) => edit.mutateAsync({ params: { id: booking.jobId }, body }).then(onClose));
  return (
    <SaveSheet title={t('edit')} formState={formState} onSave={submit} onClose={onClose}>
      <FormTextField control={control} name="title" label={t('work.label')} />
      <Card divided>
        <ClientRow client={client.value} onChange={client.onChange} />
        <SiteRow site={site.value} known={known} onChange={site.onChange} />
        <NotesRow
          notes={{ ...site.value, description: description.value }}
          onChange={({ description: typed, ...door }) => {
            description.onChange(typed);
            site.onChange({ ...site.value, ...door });
          }}
        />
      </Card>
    </SaveSheet>
  );
}
