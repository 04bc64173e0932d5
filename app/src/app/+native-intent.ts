/** A link to the web app names the same screen as a phone does, under `/app`. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^(https?:\/\/[^/]+)\/app\//, '$1/');
}
