export const APP_HOME = '/app/';
export const APP_ICON = '/app/icons/maskable-512.png';

export function profileInApp(tradespersonId: string): string {
  return `/app/tradesperson/${tradespersonId}`;
}

export function calendarInApp(
  tradespersonId: string,
  chosen?: { serviceId: string; start?: string },
): string {
  const query = chosen ? `?${new URLSearchParams(chosen).toString()}` : '';
  return `/app/book/${tradespersonId}${query}`;
}
