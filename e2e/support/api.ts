import { randomUUID } from 'node:crypto';

import type { EntityName, PullResponse, PushResponse } from '@/services/api/generated';
import type { TestServer } from '@/test/startServer';

export interface User {
  name: string;
  email: string;
}

export const DEMO_USERS = {
  owner: { name: 'Dana Whitfield', email: 'dana@northside.example' },
  member: { name: 'Maya Ruiz', email: 'maya@northside.example' },
  freeOwner: { name: 'Priya Nair', email: 'priya@voltrepair.example' },
  newcomer: { name: 'Sam Carter', email: 'sam@newshop.example' },
};

export function createUser(name = 'Alex Morgan'): User {
  return { name, email: `user-${randomUUID().slice(0, 8)}@crew.example` };
}

/** Sends JSON to the server and returns the response body. Throws on an error status. */
export async function sendRequest(
  server: TestServer,
  route: string,
  { body, accessToken }: { body?: unknown; accessToken?: string } = {},
) {
  const response = await fetch(server.url + route, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export async function fetchTokens(server: TestServer, user: User) {
  const body = await sendRequest(server, '/dev/identity-tokens', {
    body: { provider: 'google', ...user },
  });
  return sendRequest(server, '/auth/google', { body });
}

/** A member's access to their workspace through the API, to arrange and inspect test data. */
export class Company {
  private constructor(
    readonly server: TestServer,
    readonly user: User,
    readonly accessToken: string,
    readonly workspaceId: string,
    readonly memberId: string,
  ) {}

  static async open(server: TestServer, user: User): Promise<Company> {
    const { accessToken } = await fetchTokens(server, user);
    const { membership } = await sendRequest(server, '/me', { accessToken });
    return new Company(server, user, accessToken, membership.workspaceId, membership.memberId);
  }

  /** Creates a free workspace with a new owner. */
  static async create(server: TestServer, fields: object = {}): Promise<Company> {
    const user = createUser();
    const { accessToken } = await fetchTokens(server, user);
    const body = { name: 'Morgan Heating', currency: 'USD', ...fields };
    await sendRequest(server, '/workspaces', { body, accessToken });
    return Company.open(server, user);
  }

  sendRequest(route: string, body?: unknown) {
    return sendRequest(this.server, route, { body, accessToken: this.accessToken });
  }

  /** Returns the first page of the workspace's records, deleted ones included. */
  async pullRecords(): Promise<Required<PullResponse['changes']>> {
    const page = await this.sendRequest(`/sync/pull?workspaceId=${this.workspaceId}&since=0`);
    return page.changes;
  }

  /** Creates a record, or updates the one with `id`. Returns its id. */
  async saveRecord(entity: EntityName, fields: object, id: string = randomUUID()): Promise<string> {
    const { results }: PushResponse = await this.sendRequest('/sync/push', {
      workspaceId: this.workspaceId,
      changes: [{ changeId: randomUUID(), entity, id, fields, updatedAt: Date.now() }],
    });
    if (results[0]?.statusCode !== 200) {
      throw new Error(`The ${entity} change was rejected: ${JSON.stringify(results[0])}`);
    }
    return id;
  }

  /** Creates a customer and a job for them in the first status. Returns the job's id. */
  async createJob(customerName = 'Alder Street Bakery', fields: object = {}): Promise<string> {
    const { status: statuses } = await this.pullRecords();
    const statusId = statuses.sort((first, second) => first.order - second.order)[0]?.id;
    const customerId = await this.saveRecord('customer', { name: customerName });
    return this.saveRecord('job', { customerId, statusId, ...fields });
  }

  async renameLabel(key: string, text: string, pluralText = `${text}s`): Promise<void> {
    const { label: labels } = await this.pullRecords();
    const labelId = labels.find((label) => label.key === key)?.id;
    await this.saveRecord('label', { text, pluralText }, labelId);
  }

  /** Runs the operator's command with its `options`. */
  async setPlan(plan: 'free' | 'pro' | 'custom', ...options: string[]): Promise<void> {
    const command = ['set-plan', this.workspaceId, plan, ...options];
    await this.server.runPython('-m', 'jobslip.cli', ...command);
  }

  upgradeToPro(): Promise<void> {
    return this.setPlan('pro');
  }
}
