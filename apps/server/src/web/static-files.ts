import { basename, extname } from 'node:path';
import type { Request, RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

const READABLE_API_PATH = /^\/(health|rates|sync)\/?$/;

// Expo names bundles and assets after their content.
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

const isForScreen = (request: Request) =>
  !extname(request.path) && !READABLE_API_PATH.test(request.path) && request.accepts('html');

/** Serves the web build, preferring the Brotli and gzip copies that lie beside its files. */
export function staticFiles(webRoot: string): RequestHandler {
  const serve = expressStaticGzip(webRoot, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      redirect: false,
      setHeaders(response, file) {
        const isFinal = CONTENT_HASH.test(basename(file));
        response.setHeader('Cache-Control', isFinal ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });

  return (request, response, next) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') return next();
    // Every screen has an address, and all of them load the one page.
    if (isForScreen(request)) request.url = '/index.html';
    serve(request, response, next);
  };
}
