import { v5, v7 } from 'uuid';

export type Id = string;

// Stored ids depend on this value and on the parts' spelling, so neither may ever change.
const NAMESPACE = 'b6f0c1de-7a54-4c0e-9d3b-5e2a8f41c7d9';

/** The same id on every device, so that two devices doing one thing make one row. */
export const derivedId = (...parts: (string | number)[]): Id => v5(parts.join('/'), NAMESPACE);

export const instalmentId = (planId: Id, index: number): Id => derivedId('instalment', planId, index);

/** Sorts by time of creation, which gives a day's entries their order. */
export const timeOrderedId = (now: number, random: Uint8Array): Id => v7({ msecs: now, random });
