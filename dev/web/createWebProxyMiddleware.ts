import http, {type IncomingMessage, type ServerResponse} from 'node:http';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {USER_AGENT_MARKER} from '@/formats/pageProtocol';
import {PAGE_SCRIPT} from '@/platform/pageScript.generated';
import {bundleScript} from '../../scripts/bundleScript';
import {
  FRAME_SCRIPT_PATH,
  injectFrameScript,
  type FrameEvent,
} from './frameProtocol';
import {getSiteOrigin} from './proxyAddress';

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

const FRAME_POLICY =
  "frame-ancestors 'self' http://127.0.0.1:* http://localhost:*";
const UNREACHABLE_EVENT: FrameEvent = {type: 'failure', reason: 'unreachable'};
const UNREACHABLE_PAGE = `<script>parent.postMessage(${JSON.stringify(UNREACHABLE_EVENT)}, '*')</script>`;

/** Serves loopback sites to `IframeBrowserView` with the page script injected. It must precede other middleware. */
export function createWebProxyMiddleware(): Middleware {
  const frameShim = bundleScript(path.join(__dirname, 'frameShim.ts'));
  return (request, response, next) => {
    const siteOrigin = getSiteOrigin(request.headers.host ?? '');
    if (request.url === FRAME_SCRIPT_PATH) {
      response.writeHead(200, {'content-type': 'text/javascript'});
      frameShim.then(script => response.end(script + PAGE_SCRIPT));
    } else if (siteOrigin) {
      proxyRequest(request, response, siteOrigin).catch(() =>
        sendUnreachablePage(response),
      );
    } else {
      next();
    }
  };
}

function sendUnreachablePage(response: ServerResponse): void {
  if (response.headersSent) {
    response.destroy();
  } else {
    response.writeHead(502, {
      'content-type': 'text/html',
      'content-security-policy': FRAME_POLICY,
    });
    response.end(UNREACHABLE_PAGE);
  }
}

function forwardRequest(
  request: IncomingMessage,
  siteOrigin: string,
): Promise<IncomingMessage> {
  const headers = {
    ...request.headers,
    host: new URL(siteOrigin).host,
    'accept-encoding': 'identity',
    'user-agent': `${request.headers['user-agent']} ${USER_AGENT_MARKER}`,
  };
  const options = {method: request.method, path: request.url, headers};
  return new Promise((resolve, reject) => {
    request.pipe(
      http.request(siteOrigin, options, resolve).on('error', reject),
    );
  });
}

async function proxyRequest(
  request: IncomingMessage,
  response: ServerResponse,
  siteOrigin: string,
): Promise<void> {
  const siteResponse = await forwardRequest(request, siteOrigin);
  const {statusCode = 502, headers} = siteResponse;
  if (headers.location?.startsWith(`${siteOrigin}/`)) {
    headers.location = headers.location.slice(siteOrigin.length);
  }
  if (!headers['content-type']?.includes('text/html')) {
    await pipeline(siteResponse, response.writeHead(statusCode, headers));
    return;
  }

  // latin1 maps each byte to one character, which preserves the page's own encoding.
  const html = (await buffer(siteResponse)).toString('latin1');
  delete headers['content-length'];
  delete headers['x-frame-options'];
  headers['content-security-policy'] = FRAME_POLICY;
  response.writeHead(statusCode, headers);
  response.end(injectFrameScript(html), 'latin1');
}
