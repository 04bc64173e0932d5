import type { PricedLines } from '@tradesman/contract/rules/totals';
import { sayLines, type AmountRow } from '@tradesman/contract/text/priced-lines';
import type { ReactNode } from 'react';
import { useFormats } from '../../../text/formats';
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

export function LinesCard({ priced, totalsOnly }: LinesCardProps): ReactNode {
  const { lines, steps, total } = sayLines(priced, useFormats());
  return (
    <Card>
      {!totalsOnly && lines.map((line, index) => <Amount key={index} {...line} />)}
      {!totalsOnly && <Divider />}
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
