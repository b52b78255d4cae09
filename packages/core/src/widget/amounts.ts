/** `shownDespiteLock` is what the user chooses by turning amounts on while the app lock is on. */
export type AmountsChoice = 'shown' | 'hidden' | 'shownDespiteLock';

export const amountsChosen = (show: boolean, lockOn: boolean): AmountsChoice =>
  !show ? 'hidden' : lockOn ? 'shownDespiteLock' : 'shown';

/**
 * What a stored choice means now. A lock hides amounts by being on, so no crash can come between the two,
 * and an exception made for one lock does not hold for the next.
 */
export function amountsUnder(stored: AmountsChoice, lockOn: boolean): AmountsChoice {
  if (lockOn) return stored === 'shown' ? 'hidden' : stored;
  return stored === 'shownDespiteLock' ? 'shown' : stored;
}
