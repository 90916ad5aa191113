import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {ConfigurationError} from '../environment';
import type {Stoppable} from '../process';

const DRAIN_TIMEOUT_MS = 10_000;

interface HttpListener extends Stoppable {
  server: Server;
  port: number;
}

/** Port 0 takes a free port. `stop` lets requests in progress finish. */
export async function startHttpListener(
  host: string,
  port: number,
  listener?: RequestListener,
): Promise<HttpListener> {
  // The timeout exceeds the 60 s for which proxies and phones commonly reuse an idle connection.
  const server = createServer({keepAliveTimeout: 65_000}, listener).listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(`cannot listen on ${host}:${port} (${error.code}): set PORT or HOST`);
  });
  return {
    server,
    port: (server.address() as AddressInfo).port,
    async stop() {
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
      await once(server.close(), 'close');
      clearTimeout(drainTimer);
      clearInterval(idleTimer);
    },
  };
}
