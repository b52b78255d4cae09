import { useState } from 'react';

/** The row, or the last version of it once it has gone: a form outlives a deletion, its own or another device's. */
export function useLingering<Row>(row: Row | undefined): Row | undefined {
  const [last, setLast] = useState(row);
  if (row !== undefined && row !== last) setLast(row);
  return row ?? last;
}
