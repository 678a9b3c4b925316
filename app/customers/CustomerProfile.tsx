import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useContactLinks } from '@/hooks/useContactLinks';
import { useLabels } from '@/hooks/useLabels';
import type { Customer } from '@/models/records';

/** The name, the ways to reach the customer, and the notes. */
export function CustomerProfile({ customer }: { customer: Customer }): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const { callPhone, writeMail, openMaps } = useContactLinks();
  const contactRows = [
    { icon: 'call-outline', action: 'Call', value: customer.phone, openLink: callPhone },
    { icon: 'mail-outline', action: 'Write e-mail', value: customer.email, openLink: writeMail },
    { icon: 'navigate-outline', action: 'Directions', value: customer.address, openLink: openMaps },
  ] as const;

  return (
    <>
      <RowGroup>
        <View style={styles.identity}>
          <Avatar name={customer.name} size={52} />
          <Text role="heading" variant="title" selectable style={styles.name}>
            {customer.name}
          </Text>
        </View>
        {contactRows.map(({ icon, action, value, openLink }) =>
          value?.trim() ? (
            <ListRow
              key={icon}
              icon={icon}
              title={value}
              description={action}
              onPress={() => openLink(value)}
            />
          ) : null,
        )}
        {contactRows.every(({ value }) => !value?.trim()) && (
          <ListRow
            icon="add"
            title="Add contact details"
            description={`Phone, e-mail or ${labels.address.lower}`}
            onPress={() => navigation.navigate('CustomerEdit', { customerId: customer.id })}
          />
        )}
      </RowGroup>
      {customer.notes ? (
        <Card style={styles.notes}>
          <Text variant="label" weight="regular" color="secondary">
            {labels.note.plural}
          </Text>
          <Text selectable>{customer.notes}</Text>
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  name: { flex: 1 },
  notes: { gap: 3 },
});
