import {
  calendarAddressInput,
  outsideCalendarsApi,
  type OutsideCalendar,
} from '@tradesman/contract/api/outside-calendars';
import { MAX_CALENDAR_BYTES } from '@tradesman/contract/rules/outside-calendars';
import { CALENDAR_PROBLEMS } from '@tradesman/contract/text/calendar-problems';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSendFile } from '../../data/uploads';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { useDevice } from '../../device/device';
import type { PickedFile } from '../../device/files';
import { SaveSheet } from '../../editing/save-sheet';
import { useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/choice-chips';
import { FormSwitchRow, FormTextField } from '../../ui/form-fields';
import { ListRow } from '../../ui/list-row';

const SERVICES = ['google', 'outlook', 'icloud'] as const;

const calendarForm = z.discriminatedUnion('source', [
  calendarAddressInput.extend({ source: z.enum(SERVICES) }),
  calendarAddressInput.extend({ source: z.literal('file'), url: z.string() }),
]);

interface CalendarSheetProps {
  /** An uploaded calendar that is getting a newer file. */
  replacing?: OutsideCalendar;
  onClose: () => void;
}

export function CalendarSheet({ replacing, onClose }: CalendarSheetProps): ReactNode {
  const { t } = useTranslation('calendars');
  const { language } = useFormats();
  const { files } = useDevice();
  const { control, formState, submitTo, setError, clearErrors } = useSchemaForm(calendarForm, {
    source: replacing ? 'file' : 'google',
    url: '',
    name: '',
    allDayBusy: replacing?.allDayBusy ?? false,
  });
  const { field: source } = useController({ control, name: 'source', rules: { deps: 'url' } });
  const [file, setFile] = useState<PickedFile>();
  const addAddress = useSend(outsideCalendarsApi.add, SHOWS_OWN_ERRORS);
  const addFile = useSendFile(outsideCalendarsApi.add, SHOWS_OWN_ERRORS);
  const replaceFile = useSendFile(outsideCalendarsApi.replaceFile, SHOWS_OWN_ERRORS);
  const refuse = (message: string): void => setError('root', { message });

  async function pickFile(): Promise<void> {
    clearErrors('root');
    const picked = await files.pick({ extensions: ['.ics'], maxBytes: MAX_CALENDAR_BYTES });
    if (picked?.bytes) setFile(picked);
    else if (picked) refuse(CALENDAR_PROBLEMS.too_large[language]);
  }

  const submit = submitTo(async ({ source: chosen, url, ...query }) => {
    if (chosen === 'file') {
      if (!file?.bytes) return refuse(t('noFile'));
      const sent = { bytes: file.bytes, type: 'text/calendar', query } as const;
      await (replacing
        ? replaceFile.mutateAsync({ ...sent, params: { id: replacing.id } })
        : addFile.mutateAsync(sent));
    } else {
      await addAddress.mutateAsync({ body: { url, ...query }, query: {} });
    }
    onClose();
  });

  return (
    <SaveSheet
      tall
      title={t(replacing ? 'newerFile' : 'add')}
      saveLabel={t('save')}
      formState={formState}
      onSave={submit}
      onClose={onClose}
    >
      {!replacing && (
        <ChoiceChips
          label={t('source')}
          value={source.value}
          options={([...SERVICES, 'file'] as const).map((value) => ({ value, label: t(`sources.${value}`) }))}
          onChange={source.onChange}
        />
      )}
      <Banner message={t(`help.${source.value}`)} />
      {source.value === 'file' ? (
        <Card divided>
          <ListRow
            icon={FileUp}
            title={file?.name ?? t('chooseFile')}
            detail={file && t('chooseAnother')}
            onPress={() => pickFile().catch(() => refuse(t('cannotOpen')))}
          />
        </Card>
      ) : (
        <FormTextField
          control={control}
          name="url"
          label={t('address')}
          hint={t('addressHint')}
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {!replacing && (
        <FormTextField control={control} name="name" label={t('name')} placeholder={t('nameExample')} />
      )}
      <Card divided>
        <FormSwitchRow control={control} name="allDayBusy" label={t('allDay')} hint={t('allDayHint')} />
      </Card>
    </SaveSheet>
  );
}
