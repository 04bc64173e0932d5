import sharp from 'sharp';
import type { Person } from './people';

export const documentPhoto = () =>
  sharp({ create: { width: 60, height: 80, channels: 3, background: 'ivory' } })
    .jpeg()
    .toBuffer();

/** A gas certificate that is valid until the end of February. */
export async function newQualification(owner: Person, changes = {}) {
  const { url } = await owner.post('/photos', await documentPhoto());
  return owner.post('/me/qualifications', {
    kind: 'certificate',
    title: 'Gas certificate',
    issuer: 'Example Gas Board',
    number: 'GB-20417',
    expiresOn: '2027-02-28',
    photoUrl: url,
    ...changes,
  });
}

export function judge(operator: Person, { id, version }, verdict: object = { status: 'checked' }) {
  return operator.send('PUT', `/operator/qualifications/${id}/verdict`, { version, ...verdict });
}
