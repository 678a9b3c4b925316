import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { useLabels } from '@/hooks/useLabels';
import type { Customer } from '@/models/records';

interface PickedCustomerProps {
  customer: Customer;
  onChange: () => void;
}

export function PickedCustomer({ customer, onChange }: PickedCustomerProps): ReactElement {
  const labels = useLabels();
  return (
    <FieldFrame label={labels.customer.singular}>
      <View style={styles.row}>
        <ListRow
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          description={customer.phone ?? customer.email}
          trailing={
            <Button
              title="Change"
              accessibilityLabel={`Change ${labels.customer.lower}`}
              variant="plain"
              isCompact
              onPress={onChange}
            />
          }
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingLeft: 12 },
});
