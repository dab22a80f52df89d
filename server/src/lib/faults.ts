/** The error at the bottom of a chain of causes: what PostgreSQL or the socket really said. */
export function rootCause(error: unknown): Error {
  if (error instanceof AggregateError) return rootCause(error.errors[0]);
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootCause(error.cause) : error;
}

/** An error as it may be logged. Messages are left out: they quote addresses and search text. */
export function describeFault(error: unknown): object {
  const cause = rootCause(error);
  return {
    fault: cause.constructor.name,
    code: 'code' in cause ? cause.code : undefined,
    stack: cause.stack?.replace(cause.message, ''),
  };
}
