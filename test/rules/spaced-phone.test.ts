import { expect, test } from 'vitest';
import { spacedPhone } from '../../app/src/text/spaced-phone';
import { readPhoneNumber } from '../../server/src/modules/people/account/read-phone-number';

test.each([
  '+33 6 39 98 12 34',
  '+1 212 555 0142',
  '+44 20 7946 0123',
  '+44 113 496 0123',
  '+44 7700 900123',
  '+61 491 570 156',
  '+353 209 123 456',
])('a stored number shows as %s, and is stored the same again', (shown) => {
  const stored = shown.replaceAll(' ', '');
  expect(spacedPhone(stored)).toBe(shown.replaceAll(' ', '\u00a0'));
  expect(readPhoneNumber({ phone: spacedPhone(stored) })).toBe(stored);
});

test.each(['0639981234', '+33 639 981 234', '+33639981234 after six', '', null])(
  '%s stays as it is',
  (phone) => {
    expect(spacedPhone(phone)).toBe(phone);
  },
);
