/** What a rule gives back when the user's input can be wrong. The error is a code that the app translates. */
export type Result<Value, Problem> = { ok: true; value: Value } | { ok: false; error: Problem };

export const accept = <Value>(value: Value): Result<Value, never> => ({ ok: true, value });
export const refuse = <const Problem>(error: Problem): Result<never, Problem> => ({ ok: false, error });
