import type { onCallApi, OwnOnCall } from '@tradesman/contract/api/on-call';
import { HOUR, shift } from '@tradesman/contract/rules/durations';
import { LONGEST_ON_CALL } from '@tradesman/contract/rules/enquiries';
import type { Translated } from '@tradesman/contract/text/language';
import { changeDiary } from '../../../db/change-diary';
import { ApiError, invalidField } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { zoneNamed, type Zone } from '../../../time/zone';
import { isVisible } from './is-visible';
import { showOnCall, storedOnCall } from './on-call';
import { zoneNameOf } from './zone-of';

type Api = typeof onCallApi;

const NOT_WITHIN_A_DAY: Translated = {
  en: 'Choose a time within the next 24 hours.',
  fr: 'Choisissez une heure dans les prochaines 24 heures.',
};
const NO_PROFILE: Translated = {
  en: 'Save your profile before you take urgent calls.',
  fr: 'Enregistrez votre profil avant de prendre des urgences.',
};
const HIDDEN: Translated = {
  en: 'Nobody can find you until your profile takes bookings and has a service.',
  fr: 'Personne ne peut vous trouver tant que votre profil n’est pas actif, avec une prestation.',
};
const ALERTS_OFF: Translated = {
  en: 'Your alerts are switched off, so you would see an urgent call only by opening the app.',
  fr: 'Vos alertes sont désactivées : vous ne verriez une urgence qu’en ouvrant l’application.',
};

export async function readOwnOnCall({ db, caller, language, now }: Call<Api['get']>): Promise<OwnOnCall> {
  const { onCall, visible, notificationsOn, timezone } = await db
    .selectFrom('users')
    .select([
      'notificationsOn',
      storedOnCall(caller.id, caller.id, now).as('onCall'),
      isVisible(caller.id).as('visible'),
      zoneNameOf(caller.id).as('timezone'),
    ])
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
  const warnings = [!notificationsOn && ALERTS_OFF[language], !visible && HIDDEN[language]];
  return {
    onCall: showOnCall(onCall),
    warning: warnings.filter(Boolean).join(' ') || null,
    endings: comingHours(zoneNamed(timezone), now.getTime()),
  };
}

export async function goOnCall(call: Call<Api['start']>): Promise<OwnOnCall> {
  const { caller, now } = call;
  const { until, ...onCallRates } = call.body;
  const onCallUntil = new Date(until);
  if (onCallUntil <= now || onCallUntil > shift(now, LONGEST_ON_CALL))
    throw invalidField('until', NOT_WITHIN_A_DAY);
  await changeDiary(call, caller.id, (trx) =>
    trx
      .updateTable('profiles')
      .set({ onCallUntil, onCallRates })
      .where('userId', '=', caller.id)
      .returning('userId')
      .executeTakeFirstOrThrow(() => new ApiError('not_found', { message: NO_PROFILE })),
  );
  return readOwnOnCall(call);
}

export async function goOffCall(call: Call<Api['stop']>): Promise<void> {
  const { id } = call.caller;
  await changeDiary(call, id, (trx) =>
    trx
      .updateTable('profiles')
      .set({ onCallUntil: null, onCallRates: null })
      .where('userId', '=', id)
      .execute(),
  );
}

function comingHours(zone: Zone, now: number): OwnOnCall['endings'] {
  const lastWholeHour = now - ((now + zone.offsetAt(now)) % HOUR);
  return Array.from({ length: LONGEST_ON_CALL / HOUR }, (_, nth) => {
    const until = lastWholeHour + (nth + 1) * HOUR;
    return { until: new Date(until).toISOString(), localUntil: zone.localTime(until) };
  });
}
