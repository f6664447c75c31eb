import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

/** A plain static server on this machine only, with no special headers and no fallback page. */
export function serve(folder: string, port = 0): Promise<{ url: string; server: Server }> {
  return new Promise((resolve) => {
    const server = createServer(sirv(folder, { etag: true })).listen(port, '127.0.0.1', () => {
      const address = server.address();
      resolve({ url: `http://127.0.0.1:${typeof address === 'object' ? address?.port : port}`, server });
    });
  });
}
