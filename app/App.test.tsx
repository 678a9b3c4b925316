import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Appearance } from 'react-native';

import { pressControl } from '@/test/pressControl';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

afterEach(() => jest.clearAllMocks());

test('the splash screen is hidden once the board is drawn', async () => {
  await renderApp();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('the appearance setting reaches the native controls', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Appearance/);
  await pressControl('button', 'Dark');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a screen reader speaks why a form was not saved', async () => {
  await renderApp();
  await pressControl('button', 'New job');
  await pressControl('button', 'Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Check the marked fields above.',
  );
});

test('the return key keeps the keyboard open between chained fields', async () => {
  await renderApp();
  await pressControl('button', 'New job');
  expect(screen.getByLabelText('Address')).toHaveProp('submitBehavior', 'submit');
});
