/** Socket failures, SQLSTATE class 08 (connection exception), and a server that is restarting. */
const CONNECTION_ERROR_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|08...|57P0[1-3])$/;

/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when trying)/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && CONNECTION_ERROR_CODE_PATTERN.test(String(error.code))) ||
    CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message)
  );
}
