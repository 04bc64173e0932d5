import type { ErrorReport } from '@tradesman/contract/api/monitoring';
import { withoutPersonalData } from '@tradesman/contract/rules/error-reports';
import { useSegments } from 'expo-router';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ApiFailure } from '../../data/client';
import { useOnline } from '../../data/connection';
import { createErrorOutbox } from '../../data/error-outbox';
import { useSession } from '../../data/session';
import { useDevice } from '../../device/device';

type ReportError = (kind: ErrorReport['kind'], error: unknown) => Promise<void>;

export const ReportErrorContext = createContext<ReportError>(null as never);

/** Sits inside the router and outside every layout, so that it knows the screen and outlives any crash. */
export function ErrorReporting({ children }: PropsWithChildren): ReactNode {
  const { monitoring, storage } = useDevice();
  const { account, api } = useSession();
  const canSend = useOnline() && !!account;
  const [outbox] = useState(() => createErrorOutbox(storage));
  const segments: string[] = useSegments();
  const screen = `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;

  const report = useCallback<ReportError>(
    async (kind, error) => {
      // A refusal or a lost connection is no fault of the app's.
      if (error instanceof ApiFailure) return;
      const { name: type = '', message = '', stack = '' } = error instanceof Error ? error : {};
      const { platform, appVersion } = monitoring;
      // The stack starts with the message, any line of which could pass for a frame.
      const details = withoutPersonalData({ type, message, stack: stack.replace(message, ''), screen });
      await outbox.keep({ kind, platform, appVersion, ...details });
      if (canSend) void outbox.send(api);
    },
    [api, canSend, monitoring, outbox, screen],
  );

  useEffect(() => monitoring.watchUncaught((error) => report('uncaught', error)), [monitoring, report]);
  useEffect(() => {
    if (canSend) void outbox.send(api);
  }, [api, canSend, outbox]);

  return <ReportErrorContext value={report}>{children}</ReportErrorContext>;
}
