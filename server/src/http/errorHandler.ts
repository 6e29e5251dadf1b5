import {LIMITS} from '@pinnie/contract/limits';
import type {FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isDatabaseUnavailable, isWriteConflict} from '../db/errors';
import {HttpError, RuleError} from './errors';

/** Maps any thrown value to an error that is safe to send, and logs the unexpected ones. */
export function convertToHttpError(thrown: unknown, log: FastifyBaseLogger): HttpError {
  if (thrown instanceof HttpError) {
    return thrown;
  }
  const error: Error & Partial<FastifyError> =
    thrown instanceof Error ? thrown : new Error(String(thrown));
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new HttpError(413, `A request can be at most ${LIMITS.requestBytes / 1024} KB.`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, error.message);
  }
  if (isWriteConflict(error)) {
    log.warn(error);
    return new RuleError('Something changed while you were saving. Try again.');
  }
  log.error(error);
  return isDatabaseUnavailable(error)
    ? new HttpError(503, 'Pinnie is unavailable right now. Try again in a moment.')
    : new HttpError(500, 'Something went wrong on our side. Try again.');
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const {statusCode, message, details} = convertToHttpError(error, request.log);
  return reply.status(statusCode).send({message, ...details});
}
