import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { getFirstLine } from '@/models/describeJob';
import { formatCount } from '@/models/labels';
import type { Customer } from '@/models/records';
import { joinDetails } from '@/models/text';

interface CustomerCardProps {
  customer: Customer;
  jobCount: number;
}

export const CustomerCard = memo(function CustomerCard({
  customer,
  jobCount,
}: CustomerCardProps): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const [street] = getFirstLine(customer.address).split(',');
  const details = joinDetails(customer.phone, street) || customer.email;
  const jobCountText = jobCount > 0 && formatCount(jobCount, labels.job);

  return (
    <Card
      accessibilityLabel={[customer.name, details, jobCountText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
      style={styles.card}
    >
      <Avatar name={customer.name} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text weight="semibold" numberOfLines={2} style={styles.name}>
            {customer.name}
          </Text>
          {jobCountText && <Badge text={jobCountText} />}
        </View>
        {details ? (
          <Text variant="detail" color="secondary" numberOfLines={1}>
            {details}
          </Text>
        ) : null}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
