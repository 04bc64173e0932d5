import type { Person } from './people';

/** A whole list, read one item to a page, so that its paging is tried too. The path must have its `?`. */
export async function everyPage(reader: Person, path: string, cursor = ''): Promise<any[]> {
  const { items, nextCursor } = await reader.get<string>(`${path}&limit=1&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await everyPage(reader, path, nextCursor))] : items;
}

export const everyId = async (reader: Person, path: string) =>
  (await everyPage(reader, path)).map(({ id }) => id);
