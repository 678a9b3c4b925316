import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import type { JobFilter } from '@/models/board/jobFilter';
import { formatShortDate } from '@/models/dateFormat';
import { getWeekRange } from '@/models/dates';

import { FILTER_TITLES, useBoardFilter } from './useBoardFilter';

export function FilterSheet(): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const locale = useLocale();
  const today = useToday();
  const week = getWeekRange(today, useFirstWeekday());
  const { filter, setFilter } = useBoardFilter();

  function bindFilter(value: JobFilter): Pick<MenuItem, 'title' | 'isSelected' | 'onPress'> {
    return {
      title: value === 'all' ? `All ${labels.job.lowerPlural}` : FILTER_TITLES[value],
      isSelected: value === filter,
      onPress: () => setFilter(value),
    };
  }

  return (
    <MenuSheet
      title="Show"
      items={[
        { ...bindFilter('all'), icon: 'albums-outline' },
        { ...bindFilter('mine'), icon: 'person-outline', description: 'Assigned to you' },
        {
          ...bindFilter('overdue'),
          icon: 'alarm-outline',
          description: `Still open after the ${labels.deadline.lower}`,
        },
        {
          ...bindFilter('dueThisWeek'),
          icon: 'calendar-outline',
          description: [week.startDate, week.endDate]
            .map((date) => formatShortDate(date, today, locale))
            .join(' – '),
        },
        {
          title: 'Recently deleted',
          icon: 'trash-outline',
          description: `Restore deleted ${labels.job.lowerPlural}`,
          onPress: () => navigation.navigate('RecentlyDeleted'),
        },
      ]}
    />
  );
}
