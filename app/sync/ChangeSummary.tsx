import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MediaImage } from '@/components/MediaImage';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useDescribeChange } from '@/hooks/useDescribeChange';
import type { Entity } from '@/models/records';
import type { UnsentChange } from '@/services/sync/listUnsentChanges';

const ICONS: Record<Entity, IconName> = {
  workspace: 'business-outline',
  member: 'people-outline',
  label: 'text-outline',
  status: 'albums-outline',
  customer: 'person-outline',
  job: 'clipboard-outline',
  task: 'checkbox-outline',
  materialLine: 'cube-outline',
  timeEntry: 'time-outline',
  vehicle: 'car-outline',
  trip: 'car-outline',
  photo: 'image-outline',
  note: 'chatbubble-outline',
};

interface ChangeSummaryProps {
  change: UnsentChange;
  /** Shown below the description. */
  children?: ReactNode;
}

export function ChangeSummary({ change, children }: ChangeSummaryProps): ReactElement {
  const { title, jobTitle, valueText } = useDescribeChange()(change);
  const icon = <IconTile icon={ICONS[change.entity]} />;
  return (
    <View style={styles.row}>
      {change.entity === 'photo' && change.mediaAddress ? (
        <MediaImage
          address={change.mediaAddress}
          variant="thumbnail"
          fallback={icon}
          style={styles.thumbnail}
        />
      ) : (
        icon
      )}
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        {jobTitle !== '' && <Text variant="detail">{jobTitle}</Text>}
        {valueText !== '' && (
          <Text variant="detail" color="secondary" numberOfLines={4}>
            {valueText}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: 12 },
  thumbnail: { width: 36, height: 36, borderRadius: theme.radius.input },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
}));
