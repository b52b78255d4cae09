import type { INestApplication } from '@nestjs/common';
import compression from 'compression';
import { neverStored, securityHeaders } from './headers.ts';
import { staticFiles } from './static-files.ts';

interface WebOptions {
  /** The folder of the web build, or null to serve the API alone. */
  webRoot: string | null;
  publicUrl: string;
}

/** Call it before adding other middleware: its headers and compression cover the API's answers too. */
export function serveWebApp(app: INestApplication, { webRoot, publicUrl }: WebOptions): void {
  app.use(securityHeaders(publicUrl), neverStored, compression());
  if (webRoot) app.use(staticFiles(webRoot));
}
