import type { Language } from '@tradesman/contract/text/language';
import type { FastifyReply } from 'fastify';
import { notFound } from '../http/api-error';
import { acceptsHtml } from '../http/read-request';
import { noticePage, type Notice } from './notice-page';
import { renderPage } from './render-page';

/** Answers 404: with a page for a browser, and with the usual error for a program. */
export function renderDeadLink(reply: FastifyReply, language: Language, notice: Notice): string {
  if (!acceptsHtml(reply.request)) throw notFound();
  return renderPage(reply.status(404), language, noticePage(notice));
}
