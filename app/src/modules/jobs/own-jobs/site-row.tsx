import type { Booking } from '@tradesman/contract/api/bookings';
import { NO_SITE, type JobSite } from '@tradesman/contract/api/own-jobs';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { baseOf } from '@tradesman/contract/rules/service-area';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../../data/tradespeople';
import { ChangeRow } from '../../../editing/change-row';
import { dotted } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { addressText, type Address } from '../../places/address';
import { AddressSheet } from '../../places/address-sheet';

interface SiteRowProps {
  site: JobSite;
  /** The client's earlier addresses. */
  known: JobSite[];
  onChange: (site: JobSite) => void;
}

export function SiteRow({ site, known, onChange }: SiteRowProps): ReactNode {
  const { t } = useTranslation('ownJobs', { keyPrefix: 'site' });
  const profile = useOwnProfile().data;
  const [picking, setPicking] = useState(false);
  const row = { icon: MapPin, onPress: () => setPicking(true) };

  function pick(picked: JobSite): void {
    setPicking(false);
    // What was noted of a door that was not on the map yet is still about that door.
    const { flat, accessNotes } = site.lat === null ? site : NO_SITE;
    onChange({ ...picked, flat: picked.flat ?? flat, accessNotes: picked.accessNotes ?? accessNotes });
  }

  return (
    <>
      {site.addressLine ? (
        <ChangeRow
          {...row}
          label={t('label')}
          title={site.addressLine}
          detail={dotted(site.flat, site.lat === null && t('notOnMap'))}
        />
      ) : (
        <ListRow {...row} title={t('add')} detail={t('why')} />
      )}
      {picking && (
        <AddressSheet
          title={t('label')}
          near={profile ? baseOf(profile) : undefined}
          onPick={(address) => pick(siteAt(address))}
          onClose={() => setPicking(false)}
        >
          {known.length > 0 && (
            <Section title={t('known')}>
              <Card divided>
                {known.map((place) => (
                  <ListRow
                    key={place.addressLine}
                    icon={House}
                    title={dotted(place.addressLine, place.flat)}
                    onPress={() => pick(place)}
                  />
                ))}
              </Card>
            </Section>
          )}
          {!!site.addressLine && <Button variant="quiet" label={t('none')} onPress={() => pick(NO_SITE)} />}
        </AddressSheet>
      )}
    </>
  );
}

export function siteOf({ addressLine, flat, accessNotes, lat, lon, exactPosition }: Booking): JobSite {
  return { addressLine, flat, accessNotes, lat, lon, exactPosition };
}

function siteAt(address: Address): JobSite {
  const { lat, lon, flat = null, exactPosition = false } = address;
  return { addressLine: addressText(address), flat, accessNotes: null, lat, lon, exactPosition };
}
