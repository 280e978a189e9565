/** The outcome of an operation with expected failures. Programming errors throw instead. */
export type Result<Value, Reason extends string> =
  { ok: true; value: Value } | { ok: false; error: Reason };

export const SUCCESS = { ok: true, value: undefined } as const;

export function createSuccess<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function createFailure<Reason extends string>(error: Reason): { ok: false; error: Reason } {
  return { ok: false, error };
}
