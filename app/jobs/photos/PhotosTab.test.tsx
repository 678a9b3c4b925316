import { screen } from '@testing-library/react-native';

import { buildPhoto } from '@/test/factories';
import { pressControl } from '@/test/pressControl';
import { renderJobDetail } from '@/test/renderJobDetail';

test('a grid of 200 photos mounts only the rows near the screen', async () => {
  await renderJobDetail({ records: { photo: Array.from({ length: 200 }, () => buildPhoto()) } });
  await pressControl('tab', 'Photos');
  const tiles = await screen.findAllByLabelText(/^Photo \d+ of 200$/);
  expect(tiles.length).toBeLessThan(50);
});

test('a photo that hit a full disk is saved by Try again, without retaking it', async () => {
  const { services } = await renderJobDetail();
  await pressControl('tab', 'Photos');
  services.storage.isFull = true;
  await pressControl('button', 'Add photo');
  await pressControl('button', 'Take photo');
  await screen.findByText(/1 photo couldn’t be saved/);

  services.storage.isFull = false;
  await pressControl('button', 'Try again');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  expect(services.imageSource.capturePhoto).toHaveBeenCalledTimes(1);
});

test('the camera explanation links to the system settings', async () => {
  const { services } = await renderJobDetail();
  services.imageSource.capturePhoto.mockResolvedValue({ status: 'permissionDenied' });
  await pressControl('button', 'Photo');
  await pressControl('button', 'Take photo');
  await pressControl('button', 'Open settings');
  expect(services.imageSource.openPermissionSettings).toHaveBeenCalledTimes(1);
});
