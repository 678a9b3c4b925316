import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Waits for a control, presses it, and lets the work that it starts settle. */
export async function pressControl(role: 'button' | 'tab', name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Renders the app with one job, and opens that job. */
export async function renderJobDetail(options = {}) {
  const app = await renderApp({ hasJob: true, ...options });
  await pressControl('button', /#1/);
  return app;
}
