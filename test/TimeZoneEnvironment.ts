import type { EnvironmentContext, JestEnvironmentConfig } from '@jest/environment';
import { TestEnvironment } from 'jest-environment-node';

/**
 * Runs a test file in the zone that its `@time-zone` docblock pragma names. A test cannot set `TZ`
 * itself, because Jest gives it a copy of `process.env`.
 */
export default class TimeZoneEnvironment extends TestEnvironment {
  private readonly originalTimeZone = process.env.TZ;

  constructor(config: JestEnvironmentConfig, context: EnvironmentContext) {
    super(config, context);
    process.env.TZ = String(context.docblockPragmas['time-zone']);
  }

  async teardown(): Promise<void> {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
}
