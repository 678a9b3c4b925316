import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useCloseOverlay } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { useServices } from '@/hooks/useServices';

interface CameraPermissionSheetProps {
  onChooseFromLibrary: () => void;
}

export function CameraPermissionSheet({
  onChooseFromLibrary,
}: CameraPermissionSheetProps): ReactElement {
  const { imageSource } = useServices();
  const labels = useLabels();
  const closeOverlay = useCloseOverlay();
  return (
    <Sheet title="Camera access is off">
      <Text color="secondary">
        Jobslip uses the camera only to take {labels.photo.lowerPlural} for your{' '}
        {labels.job.lowerPlural}. Allow it in your phone’s settings, or choose from your library.
      </Text>
      <Button
        title="Open settings"
        icon="settings-outline"
        onPress={() => {
          closeOverlay();
          imageSource.openPermissionSettings();
        }}
      />
      <Button
        title="Choose from library"
        icon="images-outline"
        variant="tinted"
        onPress={() => {
          closeOverlay();
          onChooseFromLibrary();
        }}
      />
    </Sheet>
  );
}
