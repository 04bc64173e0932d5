import type { PricedLines } from '@tradesman/contract/rules/totals';
import { sayLines, type AmountRow } from '@tradesman/contract/text/priced-lines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { Divider } from '../../../ui/divider';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';

interface LinesCardProps {
  priced: PricedLines;
  /** For beside the editor, which shows the lines itself. */
  totalsOnly?: boolean;
}

// More would put the total a long way down.
const SHOWN_AT_FIRST = 20;

export function LinesCard({ priced, totalsOnly }: LinesCardProps): ReactNode {
  const { t } = useTranslation('lines');
  const { lines, steps, total } = sayLines(priced, useFormats());
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? lines : lines.slice(0, SHOWN_AT_FIRST);
  return (
    <Card>
      {!totalsOnly && (
        <>
          {shown.map((line, index) => (
            <Amount key={index} {...line} />
          ))}
          {shown.length < lines.length && (
            <Button
              small
              variant="quiet"
              label={t('showAll', { total: lines.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
          <Divider />
        </>
      )}
      {steps.map((step) => (
        <Amount key={step.label} {...step} />
      ))}
      <Amount {...total} variant="heading" />
    </Card>
  );
}

function Amount({ label, detail, amount, variant }: AmountRow & { variant?: 'heading' }): ReactNode {
  return (
    <Stack gap={0} accessible>
      <Columns align="start" gap={3}>
        <Text variant={variant} level="none" grow>
          {label}
        </Text>
        <Text variant={variant} level="none" align="right">
          {amount}
        </Text>
      </Columns>
      {!!detail && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </Stack>
  );
}
