import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useLabels } from '@/hooks/useLabels';
import { useSyncActions } from '@/hooks/useSyncActions';
import { describeErrorCode } from '@/models/errorMessages';
import { formatCount } from '@/models/labels';
import type { LimitReason } from '@/models/plans';
import type { RejectedChange } from '@/services/sync/listUnsentChanges';

import { ChangeSummary } from './ChangeSummary';
import { useDiscardChange } from './useDiscardChange';
import { useEditChange } from './useEditChange';

const DEPENDANT_NOUN = { lower: 'more change waits', lowerPlural: 'more changes wait' };

const LIMIT_REASONS: Partial<Record<string, LimitReason>> = {
  job_limit_reached: 'jobLimit',
  seat_limit_reached: 'seatLimit',
  pro_required: 'seatLimit',
};

/** A change that the server refused: what it was, why, and the ways out. */
export function RejectedChangeCard({ change }: { change: RejectedChange }): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const { retryChange } = useSyncActions();
  const retry = useAction(() => retryChange(change.changeId));
  const editChange = useEditChange(change);
  const discardChange = useDiscardChange(change);
  const { rejection, dependants } = change;
  const limitReason = LIMIT_REASONS[rejection.errorCode ?? ''];
  const sentences = [
    describeErrorCode(rejection.errorCode, labels),
    limitReason && 'It’s sent as soon as there is room.',
    dependants.length > 0 && `${formatCount(dependants.length, DEPENDANT_NOUN)} behind it.`,
  ];
  const sharedProps = { variant: 'tinted', isCompact: true, style: styles.action } as const;

  return (
    <Card style={styles.card}>
      <ChangeSummary change={change} />
      <Notice tone="warning" message={sentences.filter(Boolean).join(' ')} />
      {limitReason && (
        <Button
          title="See plans"
          isCompact
          onPress={() => navigation.navigate('Subscription', { reason: limitReason })}
        />
      )}
      <View style={styles.actions}>
        <Button {...sharedProps} title="Retry" isLoading={retry.isRunning} onPress={retry.run} />
        {editChange && <Button {...sharedProps} title="Edit" onPress={editChange} />}
        <Button {...sharedProps} title="Discard" tone="danger" onPress={discardChange} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.gap },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
}));
