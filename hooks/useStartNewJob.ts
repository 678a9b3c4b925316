import { useNavigation } from '@react-navigation/native';

import { useCheckJobLimit } from './useCheckJobLimit';

/** Returns a function that opens an empty job form, or Subscription at the free limit. */
export function useStartNewJob(): (customerId?: string) => void {
  const navigation = useNavigation();
  const checkJobLimit = useCheckJobLimit();
  return (customerId) => {
    if (checkJobLimit()) navigation.navigate('JobEdit', { customerId });
  };
}
