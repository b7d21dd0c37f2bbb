import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { WIRE_LIMITS } from '../sync/protocol';
import { Refusal } from './errors';

const utf8 = new TextDecoder('utf-8', { fatal: true });

/**
 * Reads every body but a form as JSON, whatever its stated type, and an empty one as none. Fastify's own
 * parser would refuse a whole batch because one record's data has a key named `__proto__`.
 */
export function parseBodies(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request: FastifyRequest, body: Buffer) => {
    try {
      return body.length === 0 ? undefined : (JSON.parse(utf8.decode(body)) as unknown);
    } catch {
      throw new Refusal('bad_request', 'The body is not JSON in UTF-8.');
    }
  });
  app.register(multipart, {
    limits: { fileSize: WIRE_LIMITS.photoBytes, files: 1, fields: 8, fieldSize: 1024 },
  });
}

/** The bytes of the form's one file. The form is read to its end, so that a cut-off upload fails. */
export async function readPhotoField(request: FastifyRequest): Promise<Buffer> {
  let content: Buffer | undefined;
  try {
    for await (const file of request.files()) {
      const bytes = await file.toBuffer();
      if (file.fieldname === 'photo') content = bytes;
    }
  } catch (failure) {
    if (failure instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal('too_large', `A photo is at most ${WIRE_LIMITS.photoBytes} bytes.`);
    }
    content = undefined;
  }
  if (!content)
    throw new Refusal('bad_request', 'Send a multipart form with one file, in the field "photo".');
  return content;
}
