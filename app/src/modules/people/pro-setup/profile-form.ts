import { accountApi } from '@tradesman/contract/api/account';
import {
  DEFAULT_SERVICE_RADIUS_KM,
  profileInput,
  tradespeopleApi,
  type Profile,
} from '@tradesman/contract/api/tradespeople';
import { homeCell } from '@tradesman/contract/rules/home-cell';
import { faultsFrom } from '@tradesman/contract/text/field-faults';
import { typedSkills } from '@tradesman/contract/text/typed-skills';
import type { DefaultValues } from 'react-hook-form';
import * as z from 'zod';
import { useUserChange } from '../../../data/account';
import { useOwnServices } from '../../../data/tradespeople';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm, type SchemaForm } from '../../../data/use-schema-form';
import { useDevice } from '../../../device/device';
import { useLikelyCurrency } from '../../../editing/currency-field';
import { useFormats } from '../../../text/formats';
import { spacedPhone } from '../../../text/spaced-phone';
import { addressText } from '../../places/address';
import { contactSchema, useStoredContact } from '../account/contact-fields';
import { ratesAsTyped, readRates, typedRates } from './rate-fields';

const profileForm = profileInput.omit({ baseLat: true, baseLon: true, baseLabel: true }).extend({
  ...contactSchema.shape,
  ...typedRates.shape,
  skills: typedSkills,
  base: z.object({ line: z.string(), city: z.string(), lat: z.number(), lon: z.number() }),
  /** Asked again for each new address. */
  baseKind: z.enum(['premises', 'home', 'as_saved']),
});
export type TypedProfile = z.input<typeof profileForm>;
type CheckedProfile = z.output<typeof profileForm>;

/** Of a home, neither the street nor the exact position is sent. */
function publicBase({ base, baseKind }: CheckedProfile): Pick<Profile, 'baseLat' | 'baseLon' | 'baseLabel'> {
  const { lat, lon } = baseKind === 'home' ? homeCell(base) : base;
  return { baseLat: lat, baseLon: lon, baseLabel: baseKind === 'home' ? base.city : addressText(base) };
}

function typedFrom(saved: Profile): DefaultValues<TypedProfile> {
  const { bio, trades, skills, baseLabel, baseLat, baseLon, serviceRadiusKm, timezone, active } = saved;
  const base = { line: baseLabel ?? '', city: baseLabel ?? '', lat: baseLat, lon: baseLon };
  return {
    bio,
    trades,
    skills: skills.join(', '),
    base,
    baseKind: 'as_saved',
    serviceRadiusKm,
    timezone,
    active,
  };
}

export function useProfileForm(
  saved: Profile | null,
  onSaved: () => void,
): { form: SchemaForm<TypedProfile, CheckedProfile>; submit: () => void } {
  const { timezone } = useDevice().locale;
  const { language } = useFormats();
  const currency = useLikelyCurrency(useOwnServices().data?.items[0]?.currency);
  const blank = {
    bio: '',
    trades: [],
    skills: '',
    base: undefined,
    baseKind: undefined,
    serviceRadiusKm: DEFAULT_SERVICE_RADIUS_KM,
    timezone,
    active: true,
  };
  const form = useSchemaForm(
    profileForm.superRefine(faultsFrom((typed) => readRates(typed, language).faults)),
    {
      ...useStoredContact(),
      ...ratesAsTyped(saved, currency, language),
      ...(saved ? typedFrom(saved) : blank),
    },
  );
  const saveContact = useUserChange(accountApi.update, SHOWS_OWN_ERRORS);
  const saveProfile = useSend(tradespeopleApi.saveProfile, SHOWS_OWN_ERRORS);

  const submit = form.submitTo(async (checked) => {
    const { displayName, phone, region, base, baseKind, ...profile } = checked;
    const user = await saveContact.mutateAsync({ body: { displayName, phone, region } });
    const stored = await saveProfile.mutateAsync({
      body: { ...profile, ...publicBase(checked), ...readRates(checked, language).rates },
    });
    form.reset({
      displayName: user.displayName,
      phone: spacedPhone(user.phone),
      region,
      ...typedFrom(stored),
      ...ratesAsTyped(stored, checked.currency, language),
    });
    onSaved();
  });
  return { form, submit };
}
