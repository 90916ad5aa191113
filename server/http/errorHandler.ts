import type {ErrorRequestHandler} from 'express';
import {DatabaseError} from 'pg';
import type {Logger} from 'pino';
import type {ErrorResponse} from '../../domain/api/primitives';
import {MAX_JSON_BODY_BYTES, MEGABYTE} from '../../domain/limits';
import {ProcessorUnavailableError} from '../adapters/paymentProcessor';
import {renderMessagePage} from '../templates/page';
import {HttpError, TooLargeError} from './errors';

/** SQLSTATE codes for text or numbers that PostgreSQL cannot store, such as NUL or an unpaired surrogate. */
const UNSTORABLE_VALUE_CODES = new Set(['22021', '22P02', '22P05', '22003']);

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof ProcessorUnavailableError) {
    return new HttpError(
      503,
      'processor_unavailable',
      'We couldn’t reach the payment service. Please try again.',
    );
  }
  // Express and its body parsers mark a malformed request with a 4xx `status`.
  const status =
    error instanceof URIError || (error as {expose?: boolean}).expose
      ? (error as {status?: number}).status
      : undefined;
  if (status === 413) {
    return new TooLargeError(`The request is larger than the limit of ${MAX_JSON_BODY_BYTES / MEGABYTE} MB.`);
  }
  if (
    status !== undefined ||
    (error instanceof DatabaseError && UNSTORABLE_VALUE_CODES.has(error.code ?? ''))
  ) {
    return new HttpError(422, 'malformed_request', 'The request contains something we can’t read.');
  }
  return new HttpError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const {status, code, message, details} = convertToHttpError(error);
    if (status >= 500 || error instanceof DatabaseError) {
      logger.error({err: error, route: request.route?.path}, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response.removeHeader('Content-Disposition');
    response.status(status).set('Cache-Control', 'no-store');
    if (request.accepts(['json', 'html']) === 'html') {
      response.type('html').send(renderMessagePage({title: 'That didn’t work', message}));
    } else {
      response
        .type('json')
        .json({error: {code, message, fieldErrors: details.fieldErrors}} satisfies ErrorResponse);
    }
  };
}
