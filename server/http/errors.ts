/** An error whose `message` is written for the app's user and is sent in the response. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: {fieldErrors?: Record<string, string>; retryAfterSeconds?: number} = {},
  ) {
    super(message);
  }
}

export class UnauthenticatedError extends HttpError {
  constructor(message = 'Please sign in again.') {
    super(401, 'unauthenticated', message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message = 'You don’t have access to this.') {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends HttpError {
  constructor(message = 'We couldn’t find that.') {
    super(404, 'not_found', message);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

export class TooLargeError extends HttpError {
  constructor(message: string) {
    super(413, 'too_large', message);
  }
}

export class ValidationError extends HttpError {
  /** `fieldErrors` maps dotted field paths to messages; the first is also the error's message. */
  constructor(fieldErrors: Record<string, string>, code = 'invalid_input') {
    super(422, code, Object.values(fieldErrors)[0] ?? 'Please check what you entered.', {fieldErrors});
  }
}

export function requireFound<Entity>(entity: Entity | null | undefined, message?: string): Entity {
  if (entity === null || entity === undefined) {
    throw new NotFoundError(message);
  }
  return entity;
}
