import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

const STOP_GRACE_MS = 5000;

export interface Listening {
  port: number;
  /** Takes no new request, and gives those under way a few seconds to finish. */
  stop(graceMs?: number): Promise<void>;
}

export async function listen(app: RequestListener, port: number): Promise<Listening> {
  const server = createServer(app).listen(port);
  await once(server, 'listening');
  const address = server.address();

  return {
    port: address && typeof address === 'object' ? address.port : port,
    async stop(graceMs = STOP_GRACE_MS) {
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearTimeout(deadline);
    },
  };
}
