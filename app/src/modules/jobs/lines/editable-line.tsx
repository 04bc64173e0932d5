import { sayLines } from '@tradesman/contract/text/priced-lines';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeRow } from '../../../editing/change-row';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { LineFields, type LineFieldsProps } from './line-fields';
import { useTypedLine } from './use-priced-lines';

interface EditableLineProps extends Omit<LineFieldsProps, 'takesFocus'> {
  startsFolded: boolean;
  hasFault: boolean;
}

/** A line's fields or, until it is pressed or found faulty, one row that sums it up. */
export const EditableLine = memo(function EditableLine(props: EditableLineProps): ReactNode {
  const { startsFolded, hasFault, ...line } = props;
  const [state, setState] = useState<'folded' | 'pressed' | 'open'>(startsFolded ? 'folded' : 'open');
  if (state === 'folded' && hasFault) setState('open');
  return state === 'folded' ? (
    <FoldedLine index={line.index} onPress={() => setState('pressed')} />
  ) : (
    <LineFields {...line} takesFocus={state === 'pressed'} />
  );
});

function FoldedLine({ index, onPress }: { index: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation('lines');
  const { description, priced } = useTypedLine(index);
  const [words] = sayLines(priced, useFormats()).lines;
  const name = t('line', { number: index + 1 });
  return (
    <Card divided>
      <ChangeRow
        title={description || name}
        detail={dotted(words?.detail, words?.amount)}
        onPress={onPress}
      />
    </Card>
  );
}
