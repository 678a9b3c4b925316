import { randomUUID } from 'node:crypto';

import type { Entity, Member, RecordByEntity, Workspace } from '@/models/records';
import { createSession, type Session } from '@/services/auth/createSession';
import type { SessionPorts } from '@/services/auth/SessionPorts';
import type { Tokens } from '@/services/auth/TokenStore';
import { selectRecord } from '@/stores/recordStore';

import { createFakePorts, type Transport } from './createFakePorts';
import {
  buildCustomer,
  buildJob,
  buildMember,
  CUSTOMER_ID,
  JOB_ID,
  MEMBER_ID,
  STATUS_ID,
  WORKSPACE_ID,
} from './factories';
import { MemoryServer } from './server/MemoryServer';

export interface TestSessionOptions {
  plan?: Workspace['plan'];
  /** With `member`, the workspace also has an owner named Dana Reyes. */
  role?: Member['role'];
  workspace?: Partial<Workspace>;
  /** Adds the customer `CUSTOMER_ID` and the job `JOB_ID`, the factories' default parents. */
  hasJob?: boolean;
  records?: { [E in Entity]?: RecordByEntity[E][] };
}

/** Returns a session with shortcuts to the parts of its open workspace. */
export function describeDevice<Ports extends SessionPorts>(session: Session, ports: Ports) {
  const { replica, writer, reader, actions, media, engine } = session.store.getState().workspace;
  return {
    session,
    ports,
    replica,
    writer,
    reader,
    actions,
    media,
    engine,
    getRecord: <E extends Entity>(entity: E, id: string) =>
      selectRecord(replica.view.store.getState(), entity, id),
    getSyncStatus: () => replica.statusStore.getState(),
    /** Stops this session and returns a new one on the same storage. */
    async restart() {
      await session.stop();
      const nextSession = createSession(ports);
      await nextSession.start();
      return describeDevice(nextSession, ports);
    },
  };
}

/** Signs a new device in and completes its first sync. */
export async function startDevice(transport: Transport, tokens: Tokens) {
  const ports = createFakePorts(transport);
  const session = createSession(ports);
  await session.start();
  await session.startSession(tokens);
  const device = describeDevice(session, ports);
  await device.actions.syncNow();
  return device;
}

/** Returns a ready session of the member `MEMBER_ID` on a new in-memory server. */
export async function createTestSession(options: TestSessionOptions = {}) {
  const { plan = 'pro', role = 'owner', hasJob = false, records = {} } = options;
  const server = new MemoryServer();
  const userId = randomUUID();
  const serverWorkspace = server.addWorkspace(
    { id: WORKSPACE_ID, plan, seatLimit: plan === 'free' ? 1 : 25, ...options.workspace },
    STATUS_ID,
  );
  const member = buildMember({ id: MEMBER_ID, userId, role, inviteState: 'accepted' });
  serverWorkspace.saveRecord('member', member);
  if (role === 'member') {
    serverWorkspace.saveRecord('member', buildMember({ name: 'Dana Reyes', role: 'owner' }));
  }
  if (hasJob) {
    serverWorkspace.saveRecord('customer', buildCustomer({ id: CUSTOMER_ID }));
    serverWorkspace.saveRecord('job', buildJob({ id: JOB_ID }));
  }
  for (const [entity, list] of Object.entries(records)) {
    for (const record of list) serverWorkspace.saveRecord(entity as Entity, record);
  }
  /** Signs the same user in on another device. */
  const addDevice = () => startDevice(server, server.issueTokens(userId));
  return { ...(await addDevice()), server, serverWorkspace, userId, addDevice };
}
