export interface Network {
  /** Its responses must stream. */
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  /** Reports the present state, then each change, until the returned function is called. */
  watchOnline: (onChange: (online: boolean) => void) => () => void;
}
