import { randomUUID } from 'node:crypto';
import { dateOfDay, zoneNamed } from '@tradesman/server/time/zone';
import { drawCertificate } from './drawings';
import type { Scene } from './people';

const certificate = await drawCertificate();

export function addInsurance(
  { rows, city, now }: Scene,
  tradespersonId: string,
  { checked }: { checked: boolean },
): void {
  const zone = zoneNamed(city.timezone);
  const today = zone.dayOf(now.getTime());
  const lastDay = today + 300;
  const photoId = randomUUID();
  rows.photos.push({
    id: photoId,
    ownerId: tradespersonId,
    use: 'qualification',
    createdAt: now,
    thumbnail: certificate,
    image: certificate,
  });
  rows.qualifications.push({
    tradespersonId,
    kind: 'insurance',
    title: 'Liability insurance',
    issuer: 'Made-up Mutual',
    number: city.faker.string.numeric(8),
    photoId,
    expiresOn: dateOfDay(lastDay),
    lapsesAt: new Date(zone.instantOf(lastDay + 1, 0)),
    nextNoticeAt: new Date(zone.instantOf(lastDay - 30, 0)),
    checkedOn: checked ? dateOfDay(today - 30) : null,
  });
}
