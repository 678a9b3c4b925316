import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { JobStatusSheet } from '@/components/JobStatusSheet';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenOverlay } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useContactLinks } from '@/hooks/useContactLinks';
import { useDeadlineBadge } from '@/hooks/useDeadlineBadge';
import { useRecord } from '@/hooks/useRecord';
import type { Job } from '@/models/records';

/** The status, the deadline, and who and where the job is for. */
export function JobHeaderCard({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const { callPhone, openMaps } = useContactLinks();
  const customer = useRecord('customer', job.customerId);
  const status = useRecord('status', job.statusId);
  const deadlineBadge = useDeadlineBadge(job);
  const statusTone = status?.isClosed ? 'success' : 'primary';
  const phone = customer?.phone;
  const address = job.address?.trim();

  return (
    <Card style={styles.card}>
      <View style={styles.badgeRow}>
        <Touchable
          aria-label={`Status, ${status?.name}`}
          onPress={() => openOverlay(<JobStatusSheet jobId={job.id} />)}
          style={styles.statusTarget}
        >
          <View style={styles.statusPill(statusTone)}>
            <Text variant="label" weight="bold" color={statusTone} style={styles.shrink}>
              {status?.name}
            </Text>
            <Icon name="chevron-down" size={15} color={statusTone} />
          </View>
        </Touchable>
        {job.number === null && <Badge text="Waiting" icon="cloud-upload-outline" />}
        {deadlineBadge && <Badge {...deadlineBadge} />}
      </View>
      <View style={styles.row}>
        <Touchable
          role="link"
          onPress={() => navigation.navigate('CustomerDetail', { customerId: job.customerId })}
          style={styles.customer}
        >
          <Text variant="title">{customer?.name}</Text>
        </Touchable>
        {phone ? (
          <IconButton
            icon="call-outline"
            accessibilityLabel={`Call ${phone}`}
            isTinted
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </View>
      {address ? (
        <Touchable
          role="link"
          aria-label={`Directions to ${address}`}
          onPress={() => openMaps(address)}
          style={[styles.row, styles.address]}
        >
          <Icon name="navigate-outline" size={18} color="primary" />
          <Text variant="detail" weight="semibold" color="primary" style={styles.shrink}>
            {address}
          </Text>
        </Touchable>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingTop: 8, paddingBottom: 10 },
  badgeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  statusTarget: { justifyContent: 'center', maxWidth: '100%', marginRight: 'auto' },
  statusPill: (tone: 'success' | 'primary') => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[`${tone}Tint`],
  }),
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  customer: { flex: 1, justifyContent: 'center' },
  address: { paddingVertical: 10, marginBottom: -8 },
  shrink: { flexShrink: 1 },
}));
