import { reportsApi, type Report, type ReportedItem } from '@tradesman/contract/api/reports';
import { CONTENT_KINDS } from '@tradesman/contract/text/content-kinds';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportedItems } from '../../data/operator';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { SaveSheet } from '../../editing/save-sheet';
import { useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-fields';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Loaded } from '../../ui/loaded';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { StoredPhoto } from '../photos/stored-photo';
import { Tile } from '../photos/tile';

const reasonForm = reportsApi.settle.body.pick({ reason: true });

interface UpholdSheetProps {
  report: Report;
  onDone: () => void;
  onClose: () => void;
}

export function UpholdSheet({ report, onDone, onClose }: UpholdSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const query = useReportedItems(report.id);
  const settle = useSend(reportsApi.settle, { ...SHOWS_OWN_ERRORS, onSuccess: onDone });
  const { control, formState, submitTo } = useSchemaForm(reasonForm, { reason: '' });
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  // A reported message, review or reply starts ticked.
  const isTicked = ({ key, kind }: ReportedItem): boolean =>
    ticks[key] ?? (kind === report.kind || kind === 'message_photo');
  const remove = query.data?.items.filter(isTicked).map(({ key }) => key) ?? [];

  const submit = submitTo(async ({ reason }) => {
    await settle.mutateAsync({ params: { id: report.id }, body: { outcome: 'upheld', remove, reason } });
    onClose();
  });
  return (
    <SaveSheet
      title={t('reports.uphold.question')}
      formState={formState}
      saveLabel={
        remove.length > 0
          ? t('reports.uphold.andRemove', { count: remove.length })
          : t('reports.uphold.action')
      }
      danger={remove.length > 0}
      disabled={!query.data}
      onSave={submit}
      onClose={onClose}
    >
      <Text color="muted">{t('reports.uphold.consequence', { name: report.subject.displayName })}</Text>
      <Loaded query={query} skeleton={<Skeleton count={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Banner tone="muted" message={t('reports.uphold.nothingLeft')} />
          ) : (
            <Field label={t('reports.uphold.choose')} hint={t('reports.uphold.forGood')}>
              <Card divided>
                {items.map((item) => (
                  <ItemRow
                    key={item.key}
                    item={item}
                    ticked={isTicked(item)}
                    onPress={() => setTicks({ ...ticks, [item.key]: !isTicked(item) })}
                  />
                ))}
              </Card>
            </Field>
          )
        }
      </Loaded>
      {!!query.data?.items.length && (
        <FormTextField
          control={control}
          name="reason"
          label={t('reports.uphold.reason')}
          hint={t('operator.reasonHint')}
          multiline
          lines={2}
        />
      )}
    </SaveSheet>
  );
}

interface ItemRowProps {
  item: ReportedItem;
  ticked: boolean;
  onPress: () => void;
}

function ItemRow({ item, ticked, onPress }: ItemRowProps): ReactNode {
  const { language } = useFormats();
  return (
    <ListRow
      strong
      role="checkbox"
      aria-checked={ticked}
      leading={<Icon icon={ticked ? SquareCheck : Square} color={ticked ? 'danger' : 'muted'} />}
      danger={ticked}
      title={CONTENT_KINDS[item.kind][language]}
      detail={item.text}
      trailing={
        !!item.photoUrl && (
          <Tile>
            <StoredPhoto url={item.photoUrl} size="thumbnail" />
          </Tile>
        )
      }
      onPress={onPress}
    />
  );
}
