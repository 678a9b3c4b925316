import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { MainTabs } from './MainTabs';
import type { StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

export function WorkspaceNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainTabs} />
    </Stack.Navigator>
  );
}
