import { createHash } from 'node:crypto';
import { isMarkup } from '../../../shared/html.js';
import { Refusal } from '../../../shared/refusal.js';
import { matchPath } from '../patterns.js';
import { messagePage, notFoundPage } from './webPage.js';

const HTML = 'text/html; charset=utf-8';
const STATUS_OF_REFUSAL = { notFound: 404, forbidden: 403, rateLimited: 429 };

// Parameters end up in document paths, so anything that couldn't be an id matches no page.
const SAFE_PARAMETER = /^(?!__|\.)[\w.-]{1,400}$/;

/** No scripts, and no styles but the layout's own sheet. */
function securityPolicy(body) {
  const sheet = typeof body === 'string' && body.match(/<style>([^<]*)<\/style>\s*<\/head>/)?.[1];
  return [
    "default-src 'none'",
    "img-src 'self' data:",
    sheet && `style-src 'sha256-${createHash('sha256').update(sheet).digest('base64')}'`,
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ]
    .filter(Boolean)
    .join('; ');
}

/** Fills in what a handler left out. Bare markup is a 200 page. */
export function completeResponse(answer) {
  const response = isMarkup(answer) ? { body: answer } : answer;
  const body = isMarkup(response.body) ? String(response.body) : (response.body ?? '');
  return {
    status: response.status ?? 200,
    type: response.type ?? HTML,
    headers: {
      'Cache-Control': 'no-store',
      'Content-Security-Policy': securityPolicy(body),
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      ...response.headers,
    },
    body,
  };
}

function route(pages, request, ctx) {
  const method = request.method === 'HEAD' ? 'GET' : request.method;
  const path = request.path.replace(/(?<=.)\/$/, '');
  for (const [pattern, page] of pages) {
    const params = matchPath(pattern, `${method} ${path}`);
    if (params && Object.values(params).every((value) => SAFE_PARAMETER.test(value))) {
      return page({ ...request, params }, ctx);
    }
  }
  return null;
}

function failurePage(error, { log }) {
  if (error instanceof Refusal) {
    const status = STATUS_OF_REFUSAL[error.reason] ?? 400;
    return messagePage({ status, title: "That didn't work", message: error.message });
  }
  log.error('A page failed.', error);
  return messagePage({
    status: 500,
    title: 'Something went wrong',
    message: 'The fault is on our side. Try again in a moment.',
  });
}

export async function answerRequest(pages, request, ctx) {
  try {
    return completeResponse((await route(pages, request, ctx)) ?? notFoundPage());
  } catch (error) {
    return completeResponse(failurePage(error, ctx));
  }
}
