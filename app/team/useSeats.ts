import { useNavigation } from '@react-navigation/native';

import { useRecords } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useWorkspace';
import { countUsedSeats } from '@/models/team';

interface Seats {
  usedSeatCount: number;
  seatLimit: number;
  isAtLimit: boolean;
  isFreePlan: boolean;
  openSubscription: () => void;
}

export function useSeats(): Seats {
  const navigation = useNavigation();
  const { plan, seatLimit } = useWorkspace();
  const usedSeatCount = countUsedSeats(useRecords('member'));
  return {
    usedSeatCount,
    seatLimit,
    isAtLimit: usedSeatCount >= seatLimit,
    isFreePlan: plan === 'free',
    openSubscription: () => navigation.navigate('Subscription', { reason: 'seatLimit' }),
  };
}
