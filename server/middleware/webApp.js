// Serves the app's web build, if there is one.
import { basename, extname } from 'node:path';
import { Router } from 'express';
import servePrecompressed from 'express-static-gzip';
import helmet from 'helmet';
import { ROUTES } from '../routes/index.js';

export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const apiSegments = new Set(ROUTES.map(({ path }) => path.split('/')[1]));
/** The addresses that are never the web app's. */
export const API_PATH = new RegExp(`^/(${[...apiSegments].join('|')})([/?]|$)`);

const securityHeaders = helmet({
  // The operator's other sites are not ours to bind to HTTPS.
  strictTransportSecurity: { includeSubDomains: false },
  contentSecurityPolicy: {
    directives: {
      // SQLite and the QR decoder are WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // Sign In takes the address of another server.
      connectSrc: ["'self'", 'https:', 'http://localhost:*', 'http://127.0.0.1:*'],
      // Over plain HTTP the app must still load, to say that it needs HTTPS.
      upgradeInsecureRequests: null,
    },
  },
});

const setCaching = (response, file) =>
  response.setHeader('Cache-Control', HASHED_NAME.test(basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache');

const isDeepLink = ({ path, headers }) => !extname(path) && Boolean(headers.accept?.includes('text/html'));

export function webApp(webDir) {
  const files = servePrecompressed(webDir, {
    enableBrotli: true,
    orderPreference: ['br'],
    // A package's files all carry one date, so a date and a size cannot tell two releases apart.
    serveStatic: { setHeaders: setCaching, redirect: false, etag: false, lastModified: false },
  });
  return Router().use(
    (request, _response, next) => next(API_PATH.test(request.path) ? 'router' : undefined),
    securityHeaders,
    (request, response, next) => {
      if (isDeepLink(request)) request.url = '/index.html';
      files(request, response, next);
    },
  );
}
