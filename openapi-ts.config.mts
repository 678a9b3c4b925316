import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // Cleaning the directory first would break a running bundler.
  output: { path: './services/api/generated', clean: false },
  plugins: [
    '@hey-api/client-axios',
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@hey-api/schemas', type: 'form' },
  ],
});
