import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Columns } from './columns';
import { Icon } from './icon';
import { Row } from './row';
import { TitleAction } from './section';
import { Stack } from './stack';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

/** Puts a label above any control, and its error or hint below. The control carries its own name. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  action,
  children,
}: FieldProps & { action?: ReactNode; children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}. ${error}`);
  return (
    <Stack gap={1.5} grow={grow}>
      {action ? (
        <Columns>
          <Text variant="smallStrong" grow>
            {label}
          </Text>
          <TitleAction>{action}</TitleAction>
        </Columns>
      ) : (
        !hideLabel && <Text variant="smallStrong">{label}</Text>
      )}
      {children}
      {!!error && (
        <Row gap={1} role="alert">
          <Icon icon={CircleAlert} size="small" color="danger" />
          <Text variant="small" color="danger">
            {error}
          </Text>
        </Row>
      )}
      {!error && !!hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
