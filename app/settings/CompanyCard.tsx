import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { usePlanUsage } from '@/app/subscription/usePlanUsage';
import { CompanyLogo } from '@/components/CompanyLogo';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLabels } from '@/hooks/useLabels';
import { useWorkspace } from '@/hooks/useWorkspace';
import { describeJobUsage } from '@/models/jobLimit';
import { PLAN_NAMES } from '@/models/plans';

/** The company, and for the owner the way to its profile and its plan. */
export function CompanyCard(): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const member = useCurrentMember();
  const isOwner = useIsOwner();
  return (
    <RowGroup>
      <ListRow
        leading={<CompanyLogo size={50} />}
        title={workspace.name}
        description={isOwner ? 'Company profile and logo' : `You’re on the team as ${member.name}`}
        onPress={isOwner ? () => navigation.navigate('CompanyProfile') : undefined}
      />
      {isOwner && <PlanMeter />}
    </RowGroup>
  );
}

function PlanMeter(): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const { plan, jobCount, jobLimit, seatCount, seatLimit } = usePlanUsage();
  const isFree = jobLimit !== null;
  const fraction = isFree ? jobCount / jobLimit : seatCount / seatLimit;
  const text = isFree
    ? describeJobUsage(jobCount, labels)
    : `${PLAN_NAMES[plan]} plan · ${seatCount} of ${seatLimit} seats`;

  return (
    <Touchable
      aria-label={`Subscription, ${text}${isFree ? ', Upgrade' : ''}`}
      onPress={() => navigation.navigate('Subscription')}
      style={styles.meter}
    >
      <View style={styles.textRow}>
        <Text variant="detail" weight="semibold" style={styles.text}>
          {text}
        </Text>
        {isFree ? <Badge text="Upgrade" /> : <Icon name="chevron-forward" size={18} />}
      </View>
      <View aria-hidden>
        <ProgressBar
          fraction={fraction}
          accessibilityLabel={text}
          color={fraction >= 1 ? 'warning' : 'primaryFill'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  meter: { gap: theme.space.gap, paddingVertical: 12 },
  textRow: { flexDirection: 'row', alignItems: 'center', gap: theme.space.gap },
  text: { flex: 1 },
}));
