import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.control, true: colors.primaryFill }}
        />
      }
    />
  );
}
