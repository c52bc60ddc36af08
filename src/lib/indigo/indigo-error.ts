export type FailureReason
  = | 'unreachable'
    | 'untrustedCertificate'
    | 'authRefused'
    | 'pageNotFound'
    | 'redirected'
    | 'serverError'
    /** Something answered, but not as Indigo does. */
    | 'unexpectedReply';

/** A failed request to Indigo. It carries no URL and no native message, since either could hold the secret. */
export class IndigoError extends Error {
  readonly reason: FailureReason;
  readonly status: number | undefined;

  constructor(reason: FailureReason, status?: number) {
    super(`Indigo request failed: reason=${reason}, status=${status ?? 'none'}`);
    this.reason = reason;
    this.status = status;
  }
}

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof IndigoError ? error.reason : 'unreachable';
}
