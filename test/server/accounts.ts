import { randomUUID } from 'node:crypto';

import WebSocket from 'ws';

import { ApiConnection } from '@/services/api/ApiConnection';
import * as sdk from '@/services/api/generated/sdk.gen';
import type { OpenSocket } from '@/services/sync/ports';

import { createFakePorts, type Transport } from '../createFakePorts';

const openNodeSocket: OpenSocket = (url, handlers) => {
  const socket = new WebSocket(url);
  socket.on('open', () => handlers.onOpen());
  socket.on('message', (data) => handlers.onMessage(String(data)));
  socket.on('close', (code) => handlers.onClose(code));
  // A close event follows every error.
  socket.on('error', () => undefined);
  return { send: (text) => socket.send(text), close: () => socket.terminate() };
};

export function createNetworkTransport(apiUrl: string): Transport {
  return { apiUrl, openSocket: openNodeSocket };
}

/** Signs a user in through the dev identity provider. Each call gives new tokens. */
export async function signIn(transport: Transport, email = `${randomUUID()}@example.com`) {
  const api = new ApiConnection(createFakePorts(transport), () => undefined);
  const { client } = api;
  const identity = await client.post({
    url: '/dev/identity-tokens',
    headers: { 'Content-Type': 'application/json' },
    body: { provider: 'google', email, name: 'Sam Okafor' },
  });
  const body = identity.data as { idToken: string };
  const { data: tokens } = await sdk.signInWithGoogle({ client, body });
  await api.setTokens(tokens);
  return { email, tokens, api, client };
}

/** Returns the owner of a new free workspace. */
export async function createOwner(transport: Transport) {
  const user = await signIn(transport);
  const { client } = user;
  await sdk.createWorkspace({ client, body: { name: 'Harbour Plumbing', currency: 'USD' } });
  const { data } = await sdk.getAccount({ client });
  return { ...user, ...data.membership };
}

/** Returns a new user who has accepted an invite from `owner`, whose plan must have a free seat. */
export async function createMember(transport: Transport, owner: Pick<ApiConnection, 'client'>) {
  const user = await signIn(transport);
  const { client, email } = user;
  await sdk.createInvite({ client: owner.client, body: { name: 'Maya Lind', email } });
  const { data } = await sdk.getAccount({ client });
  await sdk.acceptInvite({ client, body: { inviteId: data.pendingInvites[0].id } });
  return user;
}
