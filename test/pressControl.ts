import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './waitUntil';

/** Waits for a control, presses it, and lets the work that it starts settle. */
export async function pressControl(role: 'button' | 'tab', name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    // The handler's promise is not awaited, because it can be waiting for a dialog.
    void fireEvent.press(control);
    await flushPromises();
  });
}
