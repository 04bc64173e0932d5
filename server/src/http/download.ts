import type { FastifyReply } from 'fastify';

/** The name goes into a header as it is, so it must be plain ASCII with no quotation mark. */
export function asDownload<Content>(
  reply: FastifyReply,
  file: { filename: string; content: Content },
): Content {
  reply.header('content-disposition', `attachment; filename="${file.filename}"`);
  return file.content;
}
