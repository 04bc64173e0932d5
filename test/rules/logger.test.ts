import { expect, test } from 'vitest';
import { watchLog } from '../support/log-watch';

test('an error’s message and a request’s URL stay out of the log, however they are passed', () => {
  const watch = watchLog();
  const err = new Error('550 No mailbox for camille@example.com', { cause: new Error('at 48.85661') });
  watch.log.warn({ err }, 'task failed');
  watch.log.warn({ err });
  watch.log.warn({ err, req: { url: '/geocode?lat=48.85661' } }, err.message);
  expect(() => watch.assertNothingPersonal()).not.toThrow();

  watch.log.warn(err.message);
  expect(() => watch.assertNothingPersonal()).toThrow('personal data');
});
