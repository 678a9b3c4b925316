import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ElapsedTime } from '@/components/ElapsedTime';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useCloseOverlay } from '@/components/ui/overlays';
import { useTimer } from '@/hooks/useTimer';
import { joinDetails } from '@/models/text';

interface SheetTimerProps {
  jobId: string;
  memberId: string;
  /** Typed in the sheet, and stored with the timer. */
  note?: string | null;
}

/** The Time Entry sheet's Start/Stop timer, the alternative to picking the times. */
export function SheetTimer({ jobId, memberId, note }: SheetTimerProps): ReactElement {
  const { runningTimer, startTimer, stopTimer } = useTimer(memberId);
  const closeOverlay = useCloseOverlay();

  if (runningTimer?.jobId !== jobId) {
    return (
      <Button
        title="Start timer instead"
        icon="play"
        variant="tinted"
        tone="success"
        onPress={() => startTimer(jobId, { note, onSaved: closeOverlay })}
      />
    );
  }
  const combinedNote = joinDetails(runningTimer.note, note);
  return (
    <View style={styles.panel}>
      <Icon name="stopwatch-outline" size={22} color="success" />
      <ElapsedTime start={runningTimer.start} />
      <Button
        title="Stop timer"
        icon="stop"
        tone="success"
        isCompact
        onPress={() => stopTimer({ note: combinedNote, onSaved: closeOverlay })}
        style={styles.stopButton}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    padding: 6,
    paddingLeft: 12,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.successTint,
  },
  stopButton: { marginLeft: 'auto' },
}));
