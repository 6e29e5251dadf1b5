// Socket errors, then SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and
// 55000, which a database that refuses connections reports.
const UNAVAILABLE_CODE = /^(E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)|08|53|55000|57P)/;
// pg gives these errors no code.
const UNAVAILABLE_MESSAGE = /^Connection terminated|^timeout exceeded when|is not queryable$/;
const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';

export function isDatabaseUnavailable(error: Error & {code?: string}): boolean {
  return UNAVAILABLE_CODE.test(error.code ?? '') || UNAVAILABLE_MESSAGE.test(error.message);
}

/** Whether a write lost a race, as with the deletion of a row that it had already read. */
export function isWriteConflict({code}: Error & {code?: string}): boolean {
  return code === FOREIGN_KEY_VIOLATION || code === DEADLOCK_DETECTED;
}
