import { startServer, type TestServer } from '../startServer';
import { runSeed } from './runSeed';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
}, 120_000);

afterAll(() => server.destroy());

// Seeds 15 and 18 run on the free plan, and seed 20 restarts the server.
test.each([13, 14, 15, 16, 17, 18, 19, 20])(
  'five devices under the faults of seed %i lose nothing and end equal to the server',
  async (seed) => {
    const eventCounts = await runSeed(server, seed);

    expect(eventCounts.savedWrite).toBeGreaterThan(10);
  },
  180_000,
);
