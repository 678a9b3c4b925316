import { useNavigation } from '@react-navigation/native';

import { usePlanUsage } from '@/app/subscription/usePlanUsage';
import type { PlanUsage } from '@/models/plans';

interface Seats {
  usage: PlanUsage;
  isAtLimit: boolean;
  isFreePlan: boolean;
  openSubscription: () => void;
}

export function useSeats(): Seats {
  const navigation = useNavigation();
  const usage = usePlanUsage();
  return {
    usage,
    isAtLimit: usage.seatCount >= usage.seatLimit,
    isFreePlan: usage.plan === 'free',
    openSubscription: () => navigation.navigate('Subscription', { reason: 'seatLimit' }),
  };
}
