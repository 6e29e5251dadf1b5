// Socket errors, then SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and
// 55000, which a database that refuses connections reports.
const UNAVAILABLE_CODE = /^(E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)|08|53|55000|57P)/;
// pg gives these errors no code.
const UNAVAILABLE_MESSAGE = /^Connection terminated|^timeout exceeded when|is not queryable$/;

export function isDatabaseUnavailable(error: Error & {code?: string}): boolean {
  return UNAVAILABLE_CODE.test(error.code ?? '') || UNAVAILABLE_MESSAGE.test(error.message);
}
