import { request as sendRequest, type ServerResponse } from 'node:http';
import { startHttpServer } from '@/dev/launcher/network';
import { getLocalUrl, getPorts } from '@/dev/launcher/ports';

const ports = getPorts('test');
const BACKEND_ORIGINS = [ports.auth, ports.firestore, ports.functions].map(getLocalUrl);
const SITE_ORIGINS = [ports.app, ports.inbox].map(getLocalUrl);

export type NetworkProxy = Awaited<ReturnType<typeof startNetworkProxy>>;

export function isBackendUrl(url: string) {
  return BACKEND_ORIGINS.some((origin) => url.startsWith(`${origin}/`));
}

/**
 * Starts the HTTP proxy of one browser context. It forwards requests to the test stack and aborts all others.
 * Unlike request interception, it can also end a Firestore stream that is already open.
 */
export async function startNetworkProxy() {
  const backendResponses = new Set<ServerResponse>();
  let isBackendReachable = true;

  const server = await startHttpServer(0, (request, response) => {
    const { url = '', method, headers } = request;
    const isAllowed = isBackendUrl(url) ? isBackendReachable : SITE_ORIGINS.includes(new URL(url).origin);
    if (!isAllowed) {
      response.destroy();
      return;
    }
    if (isBackendUrl(url)) backendResponses.add(response);

    const upstreamRequest = sendRequest(url, { method, headers, agent: false }, (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers).flushHeaders();
      upstreamResponse.on('error', () => response.destroy()).pipe(response);
    });
    request.pipe(upstreamRequest).on('error', () => response.destroy());
    response.on('close', () => {
      backendResponses.delete(response);
      upstreamRequest.destroy();
    });
  });

  return {
    ...server,
    disconnectBackend() {
      isBackendReachable = false;
      backendResponses.forEach((response) => response.destroy());
    },
    reconnectBackend() {
      isBackendReachable = true;
    },
  };
}
