import { useNavigation } from '@react-navigation/native';

import { useJobAllowance } from './useJobAllowance';

/** Returns a function that reports whether one more job fits, and opens Subscription if not. */
export function useCheckJobLimit(): () => boolean {
  const navigation = useNavigation();
  const { isAtLimit } = useJobAllowance();
  return () => {
    if (isAtLimit) navigation.navigate('Subscription', { reason: 'jobLimit' });
    return !isAtLimit;
  };
}
