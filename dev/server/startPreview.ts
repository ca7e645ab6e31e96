import {startPreviewServer} from './previewServer';

const DEFAULT_PORT = 8090;
const port = Number(process.env.PORT ?? DEFAULT_PORT);

console.log('Building the preview. The first build takes about a minute.');
startPreviewServer(port).then(
  url => console.log(`Tunefelt is ready at ${url}`),
  (error: NodeJS.ErrnoException) => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Set PORT to a free port.`
        : error,
    );
    process.exit(1);
  },
);
