import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import type { PendingInvite } from '@/services/api/generated';

import { useAcceptInvite } from './useAcceptInvite';

export function InviteCard({ invite }: { invite: PendingInvite }): ReactElement {
  const acceptInvite = useAcceptInvite();
  const accept = useAction(() => acceptInvite({ inviteId: invite.id }));
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={invite.workspaceName} size={52} isSquare />
        <View style={styles.texts}>
          <Text variant="heading">{invite.workspaceName}</Text>
          <Text variant="detail" color="secondary">
            Invited by {invite.ownerName}
          </Text>
        </View>
      </View>
      <Button
        title="Accept invite"
        accessibilityLabel={`Accept invite from ${invite.workspaceName}`}
        isLoading={accept.isRunning}
        onPress={accept.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
}));
