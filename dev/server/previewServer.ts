import {loadConfig, runServer} from 'metro';
import type {IncomingMessage, ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import {bundleMediaWorker} from '../../libs/haptic-engine/web/browser/bundleMediaWorker';
import {MEDIA_WORKER_PATH} from '../../libs/haptic-engine/web/browser/workerMessages';
import {bundleScript} from '../../scripts/bundleScript';
import {STORAGE_WORKER_PATH} from '../storage/storagePaths';
import {createWebProxyMiddleware} from '../web/createWebProxyMiddleware';
import {BUNDLE_PATH, PREVIEW_HTML} from './previewPage';

const HOST = '127.0.0.1';

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

function resolveProjectPath(relativePath: string): string {
  return path.join(__dirname, '../..', relativePath);
}

function serveText(
  pathname: string,
  contentType: string,
  text: string,
): Middleware {
  return (request, response, next) => {
    if (request.url?.split('?')[0] === pathname) {
      response
        .writeHead(200, {'Content-Type': `${contentType}; charset=utf-8`})
        .end(text);
    } else {
      next();
    }
  };
}

async function createMiddleware(): Promise<Middleware[]> {
  const staticDirectories = [
    'dev/public',
    'assets',
    'node_modules/@react-native-vector-icons/feather',
  ];
  return [
    createWebProxyMiddleware(),
    serveText('/', 'text/html', PREVIEW_HTML),
    serveText(MEDIA_WORKER_PATH, 'text/javascript', await bundleMediaWorker()),
    serveText(
      STORAGE_WORKER_PATH,
      'text/javascript',
      await bundleScript(resolveProjectPath('dev/storage/storageWorker.ts')),
    ),
    ...staticDirectories.map(directory =>
      sirv(resolveProjectPath(directory), {dev: true}),
    ),
  ];
}

/** Starts Metro on loopback and resolves with the page's URL once the first bundle is built. */
export async function startPreviewServer(port: number): Promise<string> {
  const config = await loadConfig({
    config: resolveProjectPath('dev/metro.config.js'),
  });
  const {httpServer} = await runServer(
    {...config, server: {...config.server, port}},
    {host: HOST, unstable_extraMiddleware: await createMiddleware()},
  );
  const url = `http://${HOST}:${(httpServer.address() as AddressInfo).port}/`;
  await (await fetch(new URL(BUNDLE_PATH, url))).arrayBuffer();
  return url;
}
