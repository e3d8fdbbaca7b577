import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { LIMITS } from '@/domain/limits';
import { type FieldMessages, Refusal } from '@/domain/refusal';
import { FILE_TOO_LARGE } from '@/domain/schemas/list';

/** What is safe to log. A query error's own message, and PostgreSQL's detail, quote the values in the query. */
export function describeFault(error: unknown) {
  const fault = error instanceof DrizzleQueryError ? error.cause : error;
  return { fault: fault instanceof Error ? fault.stack : String(fault) };
}

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fields: FieldMessages = {};
    for (const { instancePath, message = 'Not valid' } of error.validation.slice(0, 20)) {
      fields[instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body')] ??= message;
    }
    return new Refusal(400, 'invalid', Object.values(fields)[0] ?? 'Not valid', fields);
  }
  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new Refusal(
      413,
      'too_large',
      bodyLimit === LIMITS.listBytes
        ? FILE_TOO_LARGE
        : `That is too large. The limit is ${Math.floor(bodyLimit / 1024)} kB.`,
    );
  }
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'unreadable', 'The request could not be read.');
  return null;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalOf(error, request);
  // The route's pattern stands in for its address, which can hold a token or a name.
  if (!refusal)
    request.log.error(
      { route: `${request.method} ${request.routeOptions.url}`, ...describeFault(error) },
      'Request failed',
    );
  const { status, code, message, fields } =
    refusal ?? new Refusal(500, 'server_error', 'The server had a problem. Please try again.');
  return reply.status(status).type('application/json').send(JSON.stringify({ code, message, fields }));
}
