import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PhotoViewerScreen } from '@/app/jobs/photos/PhotoViewerScreen';
import { PdfPreviewScreen } from '@/app/jobs/print/PdfPreviewScreen';
import { SignatureScreen } from '@/app/jobs/signature/SignatureScreen';

import { MainTabs } from './MainTabs';
import type { StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

export function WorkspaceNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="Signature" component={SignatureScreen} />
      <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
    </Stack.Navigator>
  );
}
