import { basename, extname } from 'node:path';
import type { RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

const READABLE_API_PATH = /^\/(health|rates|sync)\/?$/;

// Expo names bundles and assets after their content.
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Every screen has an address, and all of them load the one page. */
export const screenAddresses: RequestHandler = (request, _response, next) => {
  const { method, path } = request;
  const wantsPage = (method === 'GET' || method === 'HEAD') && request.accepts('html');
  if (wantsPage && !extname(path) && !READABLE_API_PATH.test(path)) request.url = '/index.html';
  next();
};

/** Prefers the Brotli and gzip copies that the build leaves beside each file. */
export const staticFiles = (webRoot: string): RequestHandler =>
  expressStaticGzip(webRoot, {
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
