import type { ImportPreview, RowRemark } from '@tradesman/contract/api/clients';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { dotted } from '../../../text/formats';
import { spacedPhone } from '../../../text/spaced-phone';
import { SCROLLER_TAB_INDEX } from '../../../ui/browser-keys';
import { Button } from '../../../ui/button';
import { Divider } from '../../../ui/divider';
import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { TickBox } from '../../../ui/tick-box';
import { space } from '../../../ui/tokens';

interface PeopleToAddProps {
  header: ReactNode;
  people: ImportPreview['clients'];
  leftOut: ReadonlySet<number>;
  onChange: (leftOut: ReadonlySet<number>) => void;
}

/** A phone's contacts also hold family and friends, so each can be left out. */
export function PeopleToAdd({ header, people, leftOut, onChange }: PeopleToAddProps): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'import' });
  const takesAll = leftOut.size === 0;
  function toggle(row: number): void {
    const rows = new Set(leftOut);
    if (!rows.delete(row)) rows.add(row);
    onChange(rows);
  }
  return (
    <LongList
      items={people}
      renderItem={({ row, name, phone, email, addressLine }) => (
        <ListRow
          strong
          role="checkbox"
          aria-checked={!leftOut.has(row)}
          title={name}
          detail={dotted(spacedPhone(phone), email, addressLine)}
          trailing={<TickBox ticked={!leftOut.has(row)} />}
          onPress={() => toggle(row)}
        />
      )}
    >
      {header}
      <Row>
        <Text variant="small" color="muted" grow>
          {t('untickHint')}
        </Text>
        <Button
          small
          variant="quiet"
          label={t(takesAll ? 'untickAll' : 'tickAll')}
          onPress={() => onChange(new Set(takesAll ? people.map(({ row }) => row) : []))}
        />
      </Row>
    </LongList>
  );
}

interface RemarksProps extends Pick<ImportPreview, 'format'> {
  header: ReactNode;
  remarks: RowRemark[];
}

export function Remarks({ header, remarks, format }: RemarksProps): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'import' });
  return (
    <LongList
      items={remarks}
      renderItem={({ row, name, message }) => (
        <ListRow title={dotted(t(`place.${format}`, { row }), name)} detail={message} />
      )}
    >
      {header}
    </LongList>
  );
}

interface LongListProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  /** They come above the items, and scroll with them. */
  children: ReactNode;
}

function LongList<Item>({ items, renderItem, children }: LongListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      tabIndex={SCROLLER_TAB_INDEX}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={<Stack padY={2}>{children}</Stack>}
      ItemSeparatorComponent={Divider}
      windowSize={5}
      contentContainerStyle={{ paddingHorizontal: space(4) }}
    />
  );
}
