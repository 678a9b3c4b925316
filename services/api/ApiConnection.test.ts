import { AxiosError } from 'axios';

import { createFakePorts } from '@/test/createFakePorts';
import { MemoryServer } from '@/test/server/MemoryServer';
import { refuse } from '@/test/server/MemoryWorkspace';

import { ApiConnection } from './ApiConnection';
import { ApiError, NetworkError } from './errors';
import { getAccount } from './generated/sdk.gen';

const REFRESH = 'POST /auth/refresh';

async function createConnection(overrides = {}) {
  const server = new MemoryServer();
  const ports = { ...createFakePorts(server), ...overrides };
  const onSessionExpired = jest.fn();
  const api = new ApiConnection(ports, onSessionExpired);
  await api.setTokens(server.issueTokens('user-1'));
  const sendRequest = () => getAccount({ client: api.client });
  return { server, ports, api, onSessionExpired, sendRequest };
}

test('concurrent requests with an expired token share one refresh', async () => {
  const { server, ports, api, sendRequest } = await createConnection();
  server.expireAccessTokens();

  const responses = await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  expect(server.countRequests(REFRESH)).toBe(1);
  expect(await ports.tokenStore.readTokens()).toEqual(api.tokens);
});

test('a refused refresh ends the session', async () => {
  const { server, ports, onSessionExpired, sendRequest } = await createConnection();
  server.switches.isUnauthorized = true;

  await expect(sendRequest()).rejects.toMatchObject({ statusCode: 401 });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
  expect(await ports.tokenStore.readTokens()).toBeNull();
});

test('a 401 after a successful refresh ends the session without a second refresh', async () => {
  const { server, onSessionExpired, sendRequest } = await createConnection();
  server.routes['GET /me'] = () => refuse(401, 'invalid_token');

  await expect(sendRequest()).rejects.toMatchObject({ statusCode: 401 });

  expect(server.countRequests(REFRESH)).toBe(1);
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test.each([
  ['a network failure', NetworkError, () => Promise.reject(new AxiosError('Network Error'))],
  ['a server error', ApiError, () => refuse(503, 'service_unavailable')],
])('%s of the refresh signs nobody out', async (_, errorClass, failRefresh) => {
  const { server, api, onSessionExpired, sendRequest } = await createConnection();
  server.expireAccessTokens();
  server.routes[REFRESH] = failRefresh;

  await expect(sendRequest()).rejects.toBeInstanceOf(errorClass);

  expect(onSessionExpired).not.toHaveBeenCalled();
  expect(api.tokens).not.toBeNull();
});

test('a refresh that completes after a sign-out stores no tokens', async () => {
  const { server, ports, api, sendRequest } = await createConnection();
  server.expireAccessTokens();
  server.routes[REFRESH] = () => api.clearTokens().then(() => server.issueTokens('user-1'));

  await expect(sendRequest()).rejects.toMatchObject({ statusCode: 401 });

  expect(await ports.tokenStore.readTokens()).toBeNull();
});

test('a refusal carries its status, code and field', async () => {
  const { server, sendRequest } = await createConnection();
  server.routes['GET /me'] = () => refuse(422, 'validation_failed', 'email');

  await expect(sendRequest()).rejects.toMatchObject({
    statusCode: 422,
    errorCode: 'validation_failed',
    field: 'email',
  });
});

test("a proxy's HTML error page becomes service_unavailable", async () => {
  const httpAdapter = async (config) => {
    const response = { status: 502, statusText: '', headers: {}, config, data: '<html>' };
    throw new AxiosError('Bad Gateway', undefined, config, {}, response);
  };
  const { sendRequest } = await createConnection({ httpAdapter });

  await expect(sendRequest()).rejects.toMatchObject({ errorCode: 'service_unavailable' });
});
