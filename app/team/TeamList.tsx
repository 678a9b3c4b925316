import type { ReactElement, ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import type { LabelForms } from '@/models/labels';

interface TeamListProps {
  noun: LabelForms;
  header: ReactNode;
  activeCards: ReactElement[];
  inactiveTitle: string;
  inactiveCards: ReactElement[];
  onAdd: () => void;
}

/** The layout that employees and vehicles share. Only the owner gets the add button. */
export function TeamList(props: TeamListProps): ReactElement {
  const { noun, header, activeCards, inactiveTitle, inactiveCards, onAdd } = props;
  const isOwner = useIsOwner();
  const refreshProps = useSyncRefresh();
  return (
    <>
      <ScrollContent
        hasFloatingButton={isOwner}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        {header}
        {activeCards}
        {inactiveCards.length > 0 && <SectionHeading title={inactiveTitle} />}
        {inactiveCards}
        {!isOwner && (
          <Text variant="caption" color="secondary" isCentered>
            Only the owner can add or change {noun.lowerPlural}.
          </Text>
        )}
      </ScrollContent>
      {isOwner && <FloatingButton accessibilityLabel={`Add ${noun.lower}`} onPress={onAdd} />}
    </>
  );
}
