import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { MembershipEndedScreen } from '@/app/auth/MembershipEndedScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { WorkspaceSetupScreen } from '@/app/auth/WorkspaceSetupScreen';

import type { StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

interface AuthNavigatorProps {
  status: 'signedOut' | 'noWorkspace' | 'membershipEnded';
}

export function AuthNavigator({ status }: AuthNavigatorProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {status === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {status === 'noWorkspace' && (
        <Stack.Screen name="WorkspaceSetup" component={WorkspaceSetupScreen} />
      )}
      {status === 'membershipEnded' && (
        <Stack.Screen name="MembershipEnded" component={MembershipEndedScreen} />
      )}
    </Stack.Navigator>
  );
}
