import { json } from 'node:stream/consumers';
import { startHttpServer, type HttpService } from './network';

export interface FeedReply {
  status?: number;
  /** A string is sent as it is, and any other value as JSON. */
  body: unknown;
}

export interface FeedServer extends HttpService {
  setReply: (reply: FeedReply) => void;
}

interface FeedServerOptions {
  /** 0 selects any free port. */
  port: number;
  getRecords?: (time: number) => unknown[];
}

/**
 * Starts a price feed that answers with `getRecords` for the present, or for the `time` query parameter.
 * `setReply`, or a PUT request with a `FeedReply`, overrides the answer. A DELETE request removes the override.
 */
export async function startFeedServer({ port, getRecords }: FeedServerOptions): Promise<FeedServer> {
  let override: FeedReply | undefined;

  const server: HttpService = await startHttpServer(port, (request, response) => {
    if (request.method === 'PUT') {
      json(request).then(
        (reply) => {
          override = reply as FeedReply;
          response.writeHead(204).end();
        },
        () => response.writeHead(400).end('The request body must be JSON.'),
      );
    } else if (request.method === 'DELETE') {
      override = undefined;
      response.writeHead(204).end();
    } else {
      const time = Number(new URL(request.url ?? '', server.url).searchParams.get('time') ?? Date.now());
      const { status = 200, body }: FeedReply = override ?? { body: getRecords?.(time) ?? [] };
      response.writeHead(status, { 'content-type': 'application/json' });
      response.end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });

  return {
    ...server,
    setReply: (reply) => {
      override = reply;
    },
  };
}
