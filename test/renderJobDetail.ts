import { pressControl } from './pressControl';
import { renderApp } from './renderApp';

/** Renders the app with one job, and opens that job. */
export async function renderJobDetail(options = {}) {
  const app = await renderApp({ hasJob: true, ...options });
  await pressControl('button', /#1/);
  return app;
}
