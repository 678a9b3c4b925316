import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|benchmarks)\//;

// Fails unless the iOS and Android export holds the production entry and no development code.
for (const platform of ['ios', 'android']) {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );

  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /app/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
