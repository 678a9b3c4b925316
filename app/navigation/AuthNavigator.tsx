import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

interface AuthNavigatorProps {
  status: 'signedOut' | 'noWorkspace' | 'membershipEnded';
}

export function AuthNavigator({ status }: AuthNavigatorProps): ReactElement {
  return <Stack.Navigator screenOptions={{ headerShown: false }}></Stack.Navigator>;
}
