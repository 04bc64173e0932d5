export function checkServerUrl(url: string | undefined, { allowHttp }: { allowHttp: boolean }): string {
  const allowed = allowHttp ? /^https?:\/\// : /^https:\/\//;
  if (!url || !allowed.test(url)) {
    throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address. A release build needs an https: one.');
  }
  return url.replace(/\/+$/, '');
}
