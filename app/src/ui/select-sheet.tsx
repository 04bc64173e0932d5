import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { fold } from '../text/fold';
import type { ChoiceValue, OneChoiceProps } from './choice';
import { Divider } from './divider';
import { EmptyState } from './empty-state';
import { RadioRow } from './radio-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Stack } from './stack';
import { SIZE } from './tokens';

const SEARCHABLE_FROM = 16;

interface SelectSheetProps<Value extends ChoiceValue> extends OneChoiceProps<Value> {
  onClose: () => void;
  /** By default, a long list is searchable. */
  searchable?: boolean;
}

export function SelectSheet<Value extends ChoiceValue>(props: SelectSheetProps<Value>): ReactNode {
  const { onClose, onChange, searchable = props.options.length >= SEARCHABLE_FROM, ...choice } = props;
  function choose(value: Value): void {
    onClose();
    onChange(value);
  }
  return (
    <Sheet title={choice.label} onClose={onClose} tall={searchable} scroll={false}>
      <Options {...choice} searchable={searchable} onChange={choose} />
    </Sheet>
  );
}

function Options<Value extends ChoiceValue>(
  props: OneChoiceProps<Value> & { searchable: boolean },
): ReactNode {
  const { label, options, value, onChange, searchable } = props;
  const { t } = useTranslation('ui');
  const [query, setQuery] = useState('');
  const scroller = useRef<ScrollView>(null);
  const wanted = fold(query);
  const matches = options.filter((option) => fold(`${option.label} ${option.hint ?? ''}`).includes(wanted));

  function showChosen({ nativeEvent }: LayoutChangeEvent): void {
    if (!wanted)
      scroller.current?.scrollTo({
        y: Math.max(0, nativeEvent.layout.y - 3 * SIZE.control),
        animated: false,
      });
  }

  function search(text: string): void {
    setQuery(text);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <>
      {searchable && (
        <Stack padX={4} padY={1}>
          <SearchField label={t('search')} hideLabel value={query} onChangeText={search} />
        </Stack>
      )}
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <Stack role="radiogroup" aria-label={label} gap={0} padX={4} padY={2}>
          {matches.map((option, index) => (
            <View key={String(option.value)} onLayout={option.value === value ? showChosen : undefined}>
              {index > 0 && <Divider />}
              <RadioRow
                option={option}
                checked={option.value === value}
                onPress={() => onChange(option.value)}
              />
            </View>
          ))}
        </Stack>
        {matches.length === 0 && <EmptyState icon={Search} title={t('noMatch')} />}
      </ScrollView>
    </>
  );
}
