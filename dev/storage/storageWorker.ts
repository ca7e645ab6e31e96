// A service worker that serves stored files, so that <Image> can load a thumbnail by its URI.
import {STORAGE_URI} from './storagePaths';
import {readStoredFile} from './storedFiles';

// TypeScript cannot load its DOM and service worker types in one project.
declare const self: {
  clients: {claim(): Promise<void>};
  onmessage: () => void;
  onfetch: (event: {
    request: Request;
    respondWith(response: Promise<Response>): void;
  }) => void;
};

self.onmessage = () => self.clients.claim();

self.onfetch = event => {
  const {origin, pathname} = new URL(event.request.url);
  if (origin === location.origin && pathname.startsWith(`${STORAGE_URI}/`)) {
    event.respondWith(
      readStoredFile(pathname).then(
        file => new Response(file),
        () => new Response(null, {status: 404}),
      ),
    );
  }
};
