import { createSession, type Session } from '@/services/auth/createSession';

import { createFakePorts, type FakePorts, type Transport } from '../createFakePorts';
import { describeDevice } from '../createTestSession';
import { MemoryStorage } from '../MemoryStorage';
import { signIn } from '../server/accounts';
import { FaultyNetwork } from './FaultyNetwork';
import type { Random } from './Random';

const KILLED_MESSAGE = 'The app was killed';

/** A phone that runs the real session. Its storage, tokens and files outlive each process. */
export class SimulatedDevice {
  readonly network: FaultyNetwork;
  readonly ports: FakePorts;
  session: Session;
  isDiskFull = false;
  /** The process is killed in place of the storage write that takes this below zero. */
  remainingWriteCount = Infinity;
  private process = { isKilled: false };

  constructor(
    readonly name: string,
    private readonly email: string,
    private readonly transport: Transport,
    random: Random,
    private readonly countEvent: (name: string) => void,
  ) {
    this.network = new FaultyNetwork(transport, random, countEvent);
    this.ports = createFakePorts({ ...transport, openSocket: this.network.openSocket });
  }

  get app() {
    return describeDevice(this.session, this.ports);
  }

  get isKilled() {
    return this.process.isKilled;
  }

  get status() {
    return this.session.store.getState().status;
  }

  async waitUntilIdle() {
    await this.session.store.getState().workspace?.engine.waitUntilIdle();
  }

  kill() {
    this.process.isKilled = true;
    this.remainingWriteCount = Infinity;
    this.network.dropSockets();
  }

  /** Starts a new process. Nothing that the previous one still attempts has any effect. */
  async launch() {
    this.process.isKilled = true;
    await this.session?.stop();
    const process = (this.process = { isKilled: false });
    const requireAlive = () => {
      if (process.isKilled) throw new Error(KILLED_MESSAGE);
    };
    const guardCalls = <Port extends object>(port: Port): Port =>
      Object.fromEntries(
        Object.entries(port).map(([name, call]) => [
          name,
          async (...args) => (requireAlive(), call(...args)),
        ]),
      ) as Port;

    const storage = new MemoryStorage(this.ports.storage.values);
    storage.beforeWrite = () => {
      if (!process.isKilled && this.remainingWriteCount-- === 0) {
        this.countEvent('killBetweenWrites');
        this.kill();
      }
      requireAlive();
      storage.isFull = this.isDiskFull;
    };
    this.session = createSession({
      ...this.ports,
      ...guardCalls({ httpAdapter: this.network.httpAdapter }),
      storage,
      tokenStore: guardCalls(this.ports.tokenStore),
      openFileStore: (scope) => guardCalls(this.ports.openFileStore(scope)),
      reportError: (error) => process.isKilled || this.ports.reportError(error),
    });
    await this.session.start();
  }

  async signIn() {
    const { tokens } = await signIn(this.transport, this.email);
    await this.session.startSession(tokens);
  }

  setConnected(isConnected: boolean) {
    this.network.isDown = !isConnected;
    this.ports.connectivity.setValue(isConnected);
  }

  removeFaults() {
    this.network.faultProbability = 0;
    this.isDiskFull = false;
    this.remainingWriteCount = Infinity;
    this.setConnected(true);
    this.ports.foregroundState.setValue(true);
  }
}
