import { clientsApi, type ImportPreview } from '@tradesman/contract/api/clients';
import { writeRowRanges } from '@tradesman/contract/rules/client-files';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendFile, type SentFile } from '../../../data/uploads';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { SaveButton, savingStateOf } from '../../../editing/save-button';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { LeaveGuard } from '../../../ui/leave-guard';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { useCloseGuard } from '../../../ui/use-close-guard';
import { useJustChanged } from '../../../ui/use-just-changed';
import { PeopleToAdd, Remarks } from './import-rows';

type Tab = 'toAdd' | 'skippedRows' | 'warnings';

interface ImportReviewProps {
  fileName: string;
  file: SentFile<typeof clientsApi.previewImport>;
  preview: ImportPreview;
  onBack: () => void;
}

/** The preview of a file, which becomes the report once it is imported. */
export function ImportReview({ fileName, file, preview, onBack }: ImportReviewProps): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'import' });
  const [chosenTab, setTab] = useState<Tab>();
  const [leftOut, setLeftOut] = useState<ReadonlySet<number>>(new Set());
  const bringIn = useSendFile(clientsApi.import, SHOWS_OWN_ERRORS);
  const report = bringIn.data;
  const hasJustEnded = useJustChanged(bringIn.status);
  const hasChosen = leftOut.size > 0 && !report;
  const guard = useCloseGuard(hasChosen, onBack);

  const lists = { toAdd: report ? [] : preview.clients, ...(report ?? preview) };
  const tabs = (['toAdd', 'skippedRows', 'warnings'] as const).filter((name) => lists[name].length > 0);
  const tab = tabs.find((name) => name === chosenTab) ?? tabs[0] ?? 'skippedRows';
  const count = preview.added - leftOut.size;

  function send(): void {
    const rows = preview.clients.map(({ row }) => row);
    bringIn.mutate({ ...file, query: { leaveOut: writeRowRanges(rows, leftOut) } });
  }

  function footer(): ReactNode {
    if (report)
      return (
        <Button
          label={t('seeClients')}
          disabled={hasJustEnded}
          onPress={() => router.dismissTo('/pro/clients')}
        />
      );
    if (preview.added + preview.completed === 0)
      return <Button label={t('chooseAnother')} onPress={onBack} />;
    return (
      <SaveButton
        formState={savingStateOf(bringIn)}
        label={count === 0 && preview.completed > 0 ? t('fillIn') : t('add', { count })}
        disabled={count + preview.completed === 0}
        onPress={send}
      />
    );
  }

  const header = (
    <>
      {report && <Banner announce tone="good" message={t('added', { count: report.added })} />}
      {!report && preview.added === 0 && <Banner announce message={t('nobodyNew')} />}
      {preview.completed > 0 && (
        <Text variant="small" color="muted">
          {t(report ? 'completed' : 'willComplete', { count: preview.completed })}
        </Text>
      )}
      {preview.unusedColumns.length > 0 && (
        <Text variant="small" color="muted">
          {t('unusedColumns', { columns: preview.unusedColumns.join(', ') })}
        </Text>
      )}
      {tabs.length > 1 && (
        <SegmentedControl
          label={fileName}
          value={tab}
          options={tabs.map((value) => ({ value, label: t(`tabs.${value}`, { rows: lists[value].length }) }))}
          onChange={setTab}
        />
      )}
      {tabs.length === 1 && <Text variant="heading">{t(`tabs.${tab}`, { rows: lists[tab].length })}</Text>}
    </>
  );
  return (
    <Screen
      back={!!report || guard.close}
      scroll={false}
      title={t('title')}
      overline={fileName}
      footer={footer()}
    >
      {tab === 'toAdd' ? (
        <PeopleToAdd header={header} people={preview.clients} leftOut={leftOut} onChange={setLeftOut} />
      ) : (
        <Remarks header={header} remarks={lists[tab]} format={preview.format} />
      )}
      {guard.question}
      <LeaveGuard when={hasChosen} />
    </Screen>
  );
}
