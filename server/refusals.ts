import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

/** The request has no live token, or its account was deleted while it was under way. */
export class SignedOut extends Error {
  readonly statusCode = 401;

  constructor() {
    super('Sign in again');
  }
}

/** `timeMs: Invalid input: expected number, received string` */
export function firstProblem({ issues }: ZodError): string {
  const { path, message } = issues[0]!;
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

export function replyToError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limitMb = request.routeOptions.bodyLimit / 1024 / 1024;
    return reply.code(413).send({ error: `This request may hold at most ${limitMb} MB` });
  }
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ error: error.message });
  }
  if (error instanceof ZodError) return reply.code(400).send({ error: firstProblem(error) });

  // Only the stack: a PostgreSQL error's other fields quote the failing row, notes and all.
  request.log.error({ stack: error.stack }, 'request failed');
  return reply.code(500).send({ error: 'Something went wrong on the server' });
}
