import {once} from 'node:events';
import http, {type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

export interface SiteServer {
  origin: string;
  /** Text is served as JSON when `pathname` has an extension, and as HTML otherwise. */
  setRoute(pathname: string, content: string | RequestListener): void;
  stopServer(): void;
}

/** A site on loopback for end-to-end tests and screenshots. `/audio.m4a` is 20 s of seekable media. */
export async function startSiteServer(): Promise<SiteServer> {
  const routes = new Map<string, string | RequestListener>();
  const serveDemoFile = sirv(path.join(__dirname, '../../webview/demo'));
  const server = http.createServer((request, response) => {
    const pathname = request.url ?? '/';
    const content = routes.get(pathname) ?? serveDemoFile;
    if (typeof content === 'string') {
      const type = path.extname(pathname) ? 'application/json' : 'text/html';
      response.writeHead(200, {'content-type': `${type}; charset=utf-8`});
      response.end(content);
    } else {
      content(request, response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setRoute: (pathname, content) => routes.set(pathname, content),
    stopServer: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
