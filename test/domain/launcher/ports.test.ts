import { assertPortsFree, startHttpServer } from '@/dev/launcher/network';
import { getPorts } from '@/dev/launcher/ports';

function setPortOffset(offset: string): void {
  jest.replaceProperty(process, 'env', { ...process.env, BRIMFUL_PORT_OFFSET: offset });
}

afterEach(() => jest.restoreAllMocks());

test('assertPortsFree names the port that is in use', async () => {
  const server = await startHttpServer(0, (_request, response) => response.end());
  try {
    await expect(assertPortsFree([server.port])).rejects.toThrow(`Port ${server.port} is in use`);
  } finally {
    await server.close();
  }
});

test('getPorts adds BRIMFUL_PORT_OFFSET', () => {
  setPortOffset('200');
  expect(getPorts('dev')).toMatchObject({ app: 8300, auth: 8302 });
});

test('getPorts rejects a BRIMFUL_PORT_OFFSET that is not an integer', () => {
  setPortOffset('abc');
  expect(() => getPorts('dev')).toThrow('BRIMFUL_PORT_OFFSET must be an integer, not "abc".');
});
