import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useIsOwner } from '@/hooks/useIsOwner';

import { AccountSection } from './AccountSection';
import { CompanyCard } from './CompanyCard';
import { DeviceSection } from './DeviceSection';
import { RecordsSection } from './RecordsSection';
import { WorkflowSection } from './WorkflowSection';

export function SettingsScreen(): ReactElement {
  const isOwner = useIsOwner();
  return (
    <Screen title="Settings">
      <ScrollContent>
        <CompanyCard />
        {isOwner && <WorkflowSection />}
        <DeviceSection />
        <RecordsSection />
        <AccountSection />
        <Text variant="caption" color="secondary" isCentered>
          Jobslip {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
