/** The version of the stored layout. The manifest and each unsent edit carry it. */
export const FORMAT = 1;

/** An older app must not rewrite what it does not understand. */
export function assertReadable({ format }: { format: number }): void {
  if (format > FORMAT) throw new Error('This data was stored by a newer Cardfold');
}
