import { randomUUID } from 'node:crypto';
import { dateOfDay, zoneNamed } from '@tradesman/server/time/zone';
import sharp from 'sharp';
import type { Scene } from './people';

const blankPage = await sharp({ create: { width: 210, height: 297, channels: 3, background: 'beige' } })
  .jpeg()
  .toBuffer();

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
    thumbnail: blankPage,
    image: blankPage,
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
