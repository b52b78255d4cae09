import type { Settings } from '@cardfold/server';

/** Only in development does the web app come from another port than the API. */
export const corsFor = ({ publicUrl }: Settings) => ({
  origin: [publicUrl, publicUrl.replace('localhost', '127.0.0.1')],
  maxAge: 600,
});
