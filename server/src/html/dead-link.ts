import type { Language } from '@tradesman/contract/text/language';
import type { FastifyReply } from 'fastify';
import { notFound } from '../http/api-error';
import { noticePage, type Notice } from './notice-page';
import { renderPage } from './render-page';

/** Answers 404: with a page for a browser, and with the usual error for a program. */
export function renderDeadLink(reply: FastifyReply, language: Language, notice: Notice): string {
  if (!reply.request.headers.accept?.includes('text/html')) throw notFound();
  return renderPage(reply.status(404), language, noticePage(notice));
}
