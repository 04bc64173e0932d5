import type { Person } from './people';

export function report(person: Person, kind: string, { id }, note?: string) {
  return person.send('POST', '/reports', { kind, targetId: id, reason: 'abuse', note });
}

/** What upholding the report could remove: everything, or the items of one kind. */
export async function itemsOf(operator: Person, { id }, kind?: string) {
  const { items } = await operator.get(`/operator/reports/${id}/items`);
  return items.filter((item) => !kind || item.kind === kind);
}

export function uphold(operator: Person, { id }, items?: { key: string }[], reason?: string) {
  const remove = items?.map(({ key }) => key);
  return operator.send('PUT', `/operator/reports/${id}/outcome`, { outcome: 'upheld', remove, reason });
}
