import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createINaturalistSpeciesSource } from './iNaturalistSpeciesSource';

const handleRequest = jest.fn<unknown, [IncomingMessage, ServerResponse]>();
const server = createServer(handleRequest);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => handleRequest.mockReset());
afterAll(() => server.close().closeAllConnections());

function setResponse(status: number, body: string) {
  handleRequest.mockImplementation((_request, response) => response.writeHead(status).end(body));
}

function setResults(results: object[]) {
  setResponse(200, JSON.stringify({ total_results: results.length, page: 1, per_page: 10, results }));
}

function searchTaxa(searchText = 'octopus', timeoutMs?: number) {
  const { port } = server.address() as AddressInfo;
  return createINaturalistSpeciesSource(`http://127.0.0.1:${port}`, timeoutMs).searchTaxa(searchText);
}

it('converts results to taxa', async () => {
  setResults([{ id: 47459, name: 'Octopus', preferred_common_name: 'octopuses', rank: 'genus' }]);

  expect(await searchTaxa()).toEqual([{ taxonId: 47459, taxonName: 'Octopus', commonName: 'octopuses' }]);
});

it.each([undefined, null, ''])('converts preferred_common_name=%j to null', async (commonName) => {
  setResults([{ id: 1, name: 'Abdopus', preferred_common_name: commonName }]);

  expect(await searchTaxa()).toMatchObject([{ commonName: null }]);
});

it('returns no taxa for no results', async () => {
  setResults([]);

  expect(await searchTaxa()).toEqual([]);
});

it('sends text with & and accents as one parameter', async () => {
  setResults([]);

  await searchTaxa('mérou & raie&per_page=200');

  const { searchParams, pathname } = new URL(`http://127.0.0.1${handleRequest.mock.lastCall?.[0].url}`);
  expect([pathname, ...searchParams]).toEqual([
    '/v1/taxa',
    ['q', 'mérou & raie&per_page=200'],
    ['per_page', '10'],
  ]);
});

it('names the app in the User-Agent', async () => {
  setResults([]);

  await searchTaxa();

  expect(handleRequest.mock.lastCall?.[0].headers['user-agent']).toMatch(/^Reefcall\//);
});

it.each([
  [429, '<html>Too Many Requests</html>'],
  [500, '{"error":"Error","status":500}'],
  [200, '<html>Maintenance</html>'],
  [200, '{"results":[{"id":"1"}]}'],
])('rejects with species_unavailable for status %i and body %s', async (status, body) => {
  setResponse(status, body);

  await expect(searchTaxa()).rejects.toMatchObject({ code: 'species_unavailable' });
});

it('rejects with species_unavailable when the server does not respond within timeoutMs', async () => {
  await expect(searchTaxa('octopus', 50)).rejects.toMatchObject({
    code: 'species_unavailable',
    message: expect.stringContaining('TimeoutError'),
  });
});
