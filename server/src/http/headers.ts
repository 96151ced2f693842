import { VERSION, VERSION_HEADER } from '@kinkeli/core';
import type { RequestHandler } from 'express';
import helmet, { contentSecurityPolicy, strictTransportSecurity, xContentTypeOptions } from 'helmet';

/** For every reply. Helmet's other headers protect only a page, and would add 500 bytes to each call on a weak link. */
export const callHeaders: RequestHandler[] = [
  strictTransportSecurity(),
  xContentTypeOptions(),
  contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: "'self'", frameAncestors: "'none'" } }),
  (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader(VERSION_HEADER, VERSION);
    next();
  },
];

export const pageHeaders: RequestHandler = helmet();
