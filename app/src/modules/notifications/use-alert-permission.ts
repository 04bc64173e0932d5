import { useQuery } from '@tanstack/react-query';
import type { AlertPermission } from '../../device/alerts';
import { useDevice } from '../../device/device';

/** Read again on each return to the app, since it can be changed in the system's settings. */
export function useAlertPermission(): {
  permission: AlertPermission | undefined;
  ask: () => Promise<unknown>;
} {
  const { alerts } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: ['alert permission'],
    queryFn: alerts.permission,
    networkMode: 'always',
  });
  return { permission: data, ask: () => alerts.askPermission().then(() => refetch()) };
}
