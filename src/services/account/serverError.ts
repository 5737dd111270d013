import type { AxiosError } from 'axios';

export type ServerProblem = 'offline' | 'unreachable' | 'unavailable' | 'signedOut' | 'refused';

/** Why a request to the server came to nothing. */
export class ServerError extends Error {
  constructor(
    readonly problem: ServerProblem,
    message: string = problem,
  ) {
    super(message);
  }
}

export function isServerError(error: unknown, problem: ServerProblem): error is ServerError {
  return error instanceof ServerError && error.problem === problem;
}

function problemOf(status: number): ServerProblem {
  if (status === 401) return 'signedOut';
  return status === 408 || status === 429 || status >= 500 ? 'unavailable' : 'refused';
}

export function asServerError({ response, message }: AxiosError<{ error?: string }>): ServerError {
  if (!response) return new ServerError('unreachable', message);
  const { status, data } = response;
  return new ServerError(problemOf(status), data?.error ?? message);
}
