import { STATUS_CODES } from 'node:http';
import type { Problem } from '@prepaid-tag/contract/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { isContention, isDatabaseAway } from '../database/errors';
import { Refusal } from '../refusal';

export function invalidInput(errors: NonNullable<Problem['errors']>): Refusal {
  const detail = errors.map(({ field, message }) => `${field}: ${message}.`).join(' ');
  return new Refusal('invalid_request', detail, { errors });
}

export function fromZodError({ issues }: z.ZodError, whole = 'body'): Refusal {
  const messages = new Map(
    issues.toReversed().map(({ path, message }) => [String(path[0] ?? whole), message]),
  );
  return invalidInput([...messages].reverse().map(([field, message]) => ({ field, message })));
}

export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw fromZodError(result.error);
  return result.data;
}

/** What to tell the caller about any error. One that is our own fault is logged. */
export function toRefusal(error: unknown, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { code, statusCode = 500, message } = error as FastifyError;
  if (isDatabaseAway(error) || isContention(error) || code === 'FST_ERR_HANDLER_TIMEOUT') {
    request.log.warn({ err: error }, 'database unavailable');
    return new Refusal('unavailable');
  }
  if (statusCode === 413) {
    return new Refusal(
      'too_large',
      `The body is over the limit of ${formatSize(request.routeOptions.bodyLimit)}.`,
    );
  }
  if (statusCode === 415) return new Refusal('unsupported_media_type');
  if (statusCode === 414) return new Refusal('not_found');
  if (statusCode < 500) return new Refusal('invalid_request', message);
  request.log.error({ err: error }, 'request failed');
  return new Refusal('internal_error');
}

function formatSize(bytes: number): string {
  return bytes < 2 ** 20 ? `${bytes / 2 ** 10} KiB` : `${bytes / 2 ** 20} MiB`;
}

/** Sets the status and headers, for a problem or a page to follow. */
export function startRefusing(reply: FastifyReply, { status, reason, extras }: Refusal): FastifyReply {
  const { method, routeOptions } = reply.request;
  // The route's pattern, never the address: a query may hold a code or a token.
  reply.log.info({ method, route: routeOptions.url, status, reason }, 'refused');
  if (status === 429 || status === 503) reply.header('retry-after', extras.retryAfterSeconds ?? 1);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(status);
}

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = toRefusal(error, request);
  const { status, reason, message: detail, extras } = refusal;
  const body: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? '',
    status,
    reason,
    detail,
    errors: extras.errors,
  };
  return startRefusing(reply, refusal).type('application/problem+json').send(JSON.stringify(body));
}
