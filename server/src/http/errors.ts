import type {ErrorBody} from '@pinnie/contract/errors';

/** An error whose `message` is written for the user and is sent as is. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly details: Omit<ErrorBody, 'message'> = {},
  ) {
    super(message);
  }
}

export class BadRequestError extends HttpError {
  constructor(message: string) {
    super(400, message);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message = 'Sign in to continue.') {
    super(401, message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string) {
    super(403, message);
  }
}

export class NotFoundError extends HttpError {
  constructor(resourceName: string) {
    super(404, `We couldn't find that ${resourceName}.`);
  }
}

/** A well-formed request that a league rule refuses. */
export class RuleError extends HttpError {
  constructor(message: string, details?: Omit<ErrorBody, 'message'>) {
    super(409, message, details);
  }
}

export class RateLimitError extends HttpError {
  constructor(message: string) {
    super(429, message);
  }
}
