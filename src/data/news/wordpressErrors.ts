import { FormatError, StatusError } from "../network/http";

export const hasStatus = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof StatusError && statuses.includes(error.status);

/** Whether the site answered, but not as an open API does. */
export const isApiClosed = (error: unknown): boolean =>
  error instanceof FormatError || hasStatus(error, 400, 401, 403, 404, 405, 406, 410);
