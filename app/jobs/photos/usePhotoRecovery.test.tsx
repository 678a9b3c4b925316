import { screen } from '@testing-library/react-native';

import { PNG_DATA_URI } from '@/test/createMemoryFileStores';
import { recreateActivity } from '@/test/renderApp';
import { pressControl } from '@/test/pressControl';
import { renderJobDetail } from '@/test/renderJobDetail';

test('a photo taken while Android destroyed the activity is added to its job', async () => {
  const { services } = await renderJobDetail();
  services.imageSource.capturePhoto.mockReturnValue(new Promise(() => {}));
  services.imageSource.takePendingPhotos.mockResolvedValueOnce([PNG_DATA_URI]);
  await pressControl('button', 'Add photo');
  await pressControl('button', 'Take photo');

  await recreateActivity(services);

  expect(await screen.findByLabelText('Photo 1 of 1', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('a picker that returned normally leaves nothing to recover', async () => {
  const { services } = await renderJobDetail();
  await pressControl('button', 'Add photo');
  await pressControl('button', 'Take photo');
  await screen.findByText('1 photo added');

  await recreateActivity(services);

  await screen.findByRole('button', { name: 'New job' }, { timeout: 20_000 });
  expect(services.imageSource.takePendingPhotos).not.toHaveBeenCalled();
});
