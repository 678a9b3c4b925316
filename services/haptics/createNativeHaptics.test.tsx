import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createNativeHaptics } from './createNativeHaptics';

jest.mock('expo-haptics');

test.each([
  ['impact', impactAsync, ['medium']],
  ['success', notificationAsync, ['success']],
  ['selection', selectionAsync, []],
])('playFeedback plays %s', (feedback, play, expectedArguments) => {
  play.mockResolvedValue(undefined);
  createNativeHaptics().playFeedback(feedback);
  expect(play).toHaveBeenCalledWith(...expectedArguments);
});
