import { useNavigation } from '@react-navigation/native';

import { useLimitRefusal } from '@/hooks/useLimitRefusal';

/** Opens the Subscription screen when the server refuses a change because of the plan. */
export function useLimitRefusalPrompt(): void {
  const navigation = useNavigation();
  useLimitRefusal((errorCode) => {
    const reason = errorCode === 'job_limit_reached' ? 'jobLimit' : 'seatLimit';
    navigation.navigate('Subscription', { reason });
  });
}
