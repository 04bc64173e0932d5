import { accountApi } from '@tradesman/contract/api/account';
import { authApi } from '@tradesman/contract/api/auth';
import { bookingsApi } from '@tradesman/contract/api/bookings';
import { businessApi } from '@tradesman/contract/api/business';
import type { Answer, Endpoint } from '@tradesman/contract/api/endpoint';
import { enquiriesApi } from '@tradesman/contract/api/enquiries';
import { invoicesApi } from '@tradesman/contract/api/invoices';
import { jobsApi } from '@tradesman/contract/api/jobs';
import { bookingMessagesApi, messagesApi } from '@tradesman/contract/api/messages';
import { problemsApi } from '@tradesman/contract/api/problems';
import { qualificationsApi } from '@tradesman/contract/api/qualifications';
import { quotesApi } from '@tradesman/contract/api/quotes';
import { reviewsApi } from '@tradesman/contract/api/reviews';
import { tradespeopleApi } from '@tradesman/contract/api/tradespeople';
import { workRecordsApi } from '@tradesman/contract/api/work-records';
import { fault } from '@tradesman/contract/text/field-faults';
import type { Translated } from '@tradesman/contract/text/language';
import type * as z from 'zod';
import type { Context } from '../../context';
import type { Feature } from '../../feature';
import type { Caller } from '../../http/access';
import { invalidField } from '../../http/api-error';
import type { Route } from '../../http/route';
import { findOffensiveWord, plainWords } from './offensive-words';
import { reportReviewPattern } from './review-patterns';

/** The fields that other people will read. Addresses are left out: nobody chooses their street's name. */
const PUBLISHED = new Map([
  fieldsOf(authApi.signUp, 'displayName'),
  fieldsOf(accountApi.update, 'displayName'),
  fieldsOf(tradespeopleApi.saveProfile, 'bio', 'skills'),
  fieldsOf(tradespeopleApi.addService, 'name'),
  fieldsOf(tradespeopleApi.editService, 'name'),
  fieldsOf(qualificationsApi.add, 'title', 'issuer'),
  fieldsOf(qualificationsApi.edit, 'title', 'issuer'),
  fieldsOf(bookingsApi.request, 'description', 'flat', 'accessNotes', 'contactName', 'contactPhone'),
  fieldsOf(bookingsApi.changeStatus, 'reason'),
  fieldsOf(enquiriesApi.send, 'description', 'flat', 'accessNotes', 'contactName', 'contactPhone'),
  fieldsOf(jobsApi.setContact, 'contactName', 'contactPhone'),
  fieldsOf(jobsApi.end, 'reason'),
  fieldsOf(quotesApi.send, 'title', 'note', 'lines'),
  fieldsOf(quotesApi.offerVisits, 'title', 'note'),
  fieldsOf(invoicesApi.issue, 'note', 'lines'),
  fieldsOf(businessApi.save, 'legalName', 'taxId', 'legalNotes', 'paymentNote', 'paymentUrl'),
  fieldsOf(workRecordsApi.save, 'note'),
  fieldsOf(messagesApi.send, 'text'),
  fieldsOf(bookingMessagesApi.send, 'text'),
  fieldsOf(problemsApi.raise, 'description'),
  fieldsOf(reviewsApi.create, 'comment'),
  fieldsOf(reviewsApi.reply, 'text'),
]);

const leaveOut = (word: string): Translated => ({
  en: `Others will read this, so please leave out “${word}”.`,
  fr: `D’autres personnes liront ce texte : merci d’en retirer « ${word} ».`,
});
const REMOVED_BEFORE: Translated = {
  en: 'An operator removed this text. Please write something else.',
  fr: 'Un opérateur a retiré ce texte. Merci d’en écrire un autre.',
};

type Body = Record<string, unknown>;
type Publishing = Context & { caller: Caller | null; body: Body; now: Date };

/** Puts moderation's checks around a feature's routes, so that the feature need know nothing of them. */
export function screenRoutes(feature: Feature): Feature {
  return { ...feature, routes: feature.routes.map(screenRoute) };
}

function screenRoute({ endpoint, handle }: Route): Route {
  const fields = PUBLISHED.get(nameOf(endpoint));
  if (!fields || !endpoint.body) return { endpoint, handle };
  return {
    endpoint: { ...endpoint, body: withWordFilter(endpoint.body, fields) },
    async handle(call: Publishing) {
      await refuseRemovedText(call, fields);
      const answer = await handle(call as never);
      // The review is stored by now, so a failure here must not look like its own.
      if (endpoint.path === reviewsApi.create.path)
        await reportReviewPattern(call.db, answer as Answer<typeof reviewsApi.create>, call.now).catch(
          (err: unknown) => call.log.error({ err }, 'could not look for a pattern of reviews'),
        );
      return answer;
    },
  };
}

/** As part of the schema, so that the word is named together with any other faults. */
function withWordFilter(schema: z.ZodType, fields: string[]): z.ZodType {
  return schema.superRefine((body, check) => {
    for (const field of fields) {
      // A field that is at fault already may be of any length.
      if (check.issues.some(({ path }) => path?.[0] === field)) continue;
      const word = textsIn((body as Body)[field])
        .map(findOffensiveWord)
        .find(Boolean);
      if (word) check.addIssue({ code: 'custom', ...fault(leaveOut(word), [field]) });
    }
  });
}

async function refuseRemovedText({ db, caller, body }: Publishing, fields: string[]): Promise<void> {
  if (!caller || !fields.some((field) => body[field])) return;
  const removals = await db
    .selectFrom('operatorActions')
    .select('detail')
    .where((where) => where.and({ subjectId: caller.id, action: 'content_removed' }))
    .execute();
  if (removals.length === 0) return;
  const removed = new Set(removals.map(({ detail }) => detail && plainWords(detail)));
  const field = fields.find((name) => textsIn(body[name]).some((text) => removed.has(plainWords(text))));
  if (field) throw invalidField(field, REMOVED_BEFORE);
}

/** Also those inside a list or an object. */
function textsIn(value: unknown): string[] {
  if (!value) return [];
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(textsIn);
}

function fieldsOf<E extends Endpoint>(
  endpoint: E,
  ...fields: (keyof z.output<E['body']> & string)[]
): [string, string[]] {
  return [nameOf(endpoint), fields];
}

function nameOf({ method, path }: Endpoint): string {
  return `${method} ${path}`;
}
