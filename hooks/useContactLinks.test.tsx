import { renderHook } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { useContactLinks } from './useContactLinks';

function renderContactLinks() {
  const openUrl = jest.spyOn(Linking, 'openURL').mockReset();
  const showToast = jest.spyOn(Toast, 'show').mockReset();
  return { openUrl, showToast, links: renderHook(useContactLinks).result.current };
}

afterEach(() => jest.restoreAllMocks());

test('Android opens Google Maps on the web when no app takes the geo link', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { openUrl, showToast, links } = renderContactLinks();
  openUrl.mockRejectedValueOnce(new Error('No activity found')).mockResolvedValueOnce(true);

  await links.openMaps('7 Quay Road');

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining('google.com/maps/dir'));
  expect(showToast).not.toHaveBeenCalled();
});

test('a link that nothing opens is reported', async () => {
  const { openUrl, showToast, links } = renderContactLinks();
  openUrl.mockRejectedValue(new Error('Unable to open URL'));

  await links.callPhone('555-0142');

  expect(showToast.mock.calls[0][0].props).toEqual({
    message: 'This device couldn’t call 555-0142.',
    isError: true,
  });
});
