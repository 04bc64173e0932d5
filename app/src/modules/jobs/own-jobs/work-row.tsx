import { ownJobDetails } from '@tradesman/contract/api/own-jobs';
import { DEFAULT_SLOT_MINUTES } from '@tradesman/contract/rules/working-hours';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useOwnServices } from '../../../data/tradespeople';
import { useSchemaForm } from '../../../data/use-schema-form';
import { ChangeRow } from '../../../editing/change-row';
import { FormDurationField } from '../../../editing/duration-field';
import { SaveSheet } from '../../../editing/save-sheet';
import { useFormats } from '../../../text/formats';
import { FormTextField } from '../../../ui/form-fields';
import { ListRow } from '../../../ui/list-row';
import { ServiceRows } from '../../people/service-rows';

export interface Work {
  title: string;
  durationMinutes: number;
  serviceId?: string;
}

const ownWords = z.object({ title: ownJobDetails.shape.title, durationMinutes: z.number() });

interface WorkRowProps {
  /** Without any, the choices open at once. */
  work: Work | undefined;
  onChange: (work: Work) => void;
}

export function WorkRow({ work, onChange }: WorkRowProps): ReactNode {
  const { t } = useTranslation('ownJobs', { keyPrefix: 'work' });
  const formats = useFormats();
  const [picking, setPicking] = useState(!work);
  const row = { icon: Wrench, onPress: () => setPicking(true) };
  function pick(picked: Work): void {
    setPicking(false);
    onChange(picked);
  }
  return (
    <>
      {work ? (
        <ChangeRow
          {...row}
          label={t('label')}
          title={work.title}
          detail={formats.duration(work.durationMinutes)}
        />
      ) : (
        <ListRow {...row} title={t('choose')} />
      )}
      {picking && <WorkSheet work={work} onChange={pick} onClose={() => setPicking(false)} />}
    </>
  );
}

function WorkSheet({ work, onChange, onClose }: WorkRowProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('ownJobs');
  const services = useOwnServices().data?.items ?? [];
  const { control, formState, submitTo } = useSchemaForm(ownWords, {
    title: work?.title ?? '',
    durationMinutes: work?.durationMinutes ?? DEFAULT_SLOT_MINUTES,
  });
  // A service whose length alone is changed keeps its price.
  const submit = submitTo(async (typed) =>
    onChange(typed.title === work?.title ? { ...work, ...typed } : typed),
  );
  return (
    <SaveSheet
      title={t('work.question')}
      saveLabel={t('done')}
      formState={formState}
      onSave={submit}
      onClose={onClose}
    >
      {services.length > 0 && (
        <ServiceRows
          services={services}
          onPress={({ id, name, durationMinutes }) =>
            onChange({ serviceId: id, title: name, durationMinutes })
          }
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t(services.length > 0 ? 'work.ownWords' : 'work.label')}
        onSubmitEditing={submit}
      />
      <FormDurationField control={control} name="durationMinutes" label={t('length')} />
    </SaveSheet>
  );
}
