import { useRunAction } from '@/hooks/useAction';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import type { JobFilter } from '@/models/board/jobFilter';

export const FILTER_TITLES = { mine: 'Mine', overdue: 'Overdue', dueThisWeek: 'Due this week' };

/** The board's filter, which this phone remembers. */
export function useBoardFilter(): { filter: JobFilter; setFilter: (filter: JobFilter) => void } {
  const { settings, updateSettings } = useDeviceSettings();
  const runAction = useRunAction();
  return {
    filter: settings.boardFilter,
    setFilter: (boardFilter) => runAction(() => updateSettings({ boardFilter })),
  };
}
