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
  getRecords?: () => unknown[];
}

/**
 * Starts a price feed that answers with `getRecords()`. `setReply`, or a PUT request with a `FeedReply`,
 * overrides the answer, and a DELETE request removes the override.
 */
export async function startFeedServer({ port, getRecords }: FeedServerOptions): Promise<FeedServer> {
  let override: FeedReply | undefined;

  const server = await startHttpServer(port, (request, response) => {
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
      const { status = 200, body }: FeedReply = override ?? { body: getRecords?.() ?? [] };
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
