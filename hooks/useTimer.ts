import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/ui/toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { formatDurationWithUnits } from '@/models/numberFormat';
import { canChangeEntry } from '@/models/entryPermissions';
import type { TimeEntry } from '@/models/records';
import { calculateTimerEnd, createRunningSpan, LONG_ENTRY_MINUTES } from '@/models/timer';
import { calculateMinutes } from '@/models/totals';

import { useAction } from './useAction';
import { useCurrentMember } from './useCurrentMember';
import { useJobTitle } from './useJobTitle';
import { useLabels } from './useLabels';
import { useRecordWriter } from './useRecordWriter';
import { useRunningTimer } from './useRunningTimer';
import { useServices } from './useServices';

interface TimerOptions {
  /** Stored as the entry's note. */
  note?: string | null;
  /** Not called after a failed write or a cancelled switch. */
  onSaved?: () => void;
}

interface Timer {
  runningTimer: TimeEntry | undefined;
  /** Offers to switch when a timer already runs. */
  startTimer: (jobId: string, options?: TimerOptions) => Promise<void>;
  stopTimer: (options?: TimerOptions) => Promise<void>;
}

/** Returns a function that reports a stopped timer, and asks about one that ran very long. */
function useReportStop(): (stoppedEntry: TimeEntry) => Promise<void> {
  const confirm = useConfirm();
  const labels = useLabels();
  const navigation = useNavigation();
  return async (stoppedEntry) => {
    const minutes = calculateMinutes(stoppedEntry);
    const message = `Logged ${formatDurationWithUnits(minutes)}`;
    if (minutes <= LONG_ENTRY_MINUTES) return showToast({ message });
    const shouldReview = await confirm({
      title: message,
      message: 'If the timer was left on, correct when it ended.',
      confirmTitle: `Check the ${labels.time.lower}`,
      cancelTitle: 'That’s right',
    });
    if (shouldReview) {
      navigation.navigate('JobDetail', { jobId: stoppedEntry.jobId, screen: 'Time' });
    }
  };
}

/** Controls the timer of `memberId`, by default the current member. A failure shows as a toast. */
export function useTimer(memberId?: string): Timer {
  const currentMember = useCurrentMember();
  const timerMemberId = memberId ?? currentMember.id;
  const runningTimer = useRunningTimer(timerMemberId);
  const runningJobTitle = useJobTitle(runningTimer?.jobId);
  const writer = useRecordWriter();
  const { haptics } = useServices();
  const confirm = useConfirm();
  const reportStop = useReportStop();

  async function confirmSwitch(entry: TimeEntry): Promise<boolean> {
    const title = 'A timer is already running';
    if (canChangeEntry(currentMember, entry)) {
      const message = `Stop it on ${runningJobTitle} and start it here? What it has counted is kept.`;
      return confirm({ title, message, confirmTitle: 'Switch timer' });
    }
    const message = `It runs on ${runningJobTitle}. Only the owner or the person it belongs to can stop it.`;
    await confirm({ title, message, confirmTitle: 'OK', cancelTitle: null });
    return false;
  }

  const startAction = useAction(async (jobId: string, { note, onSaved }: TimerOptions = {}) => {
    if (runningTimer && !(await confirmSwitch(runningTimer))) return;
    const now = new Date();
    const fields = {
      jobId,
      memberId: timerMemberId,
      note: note ?? null,
      ...createRunningSpan(now),
    };
    const stoppedEntry = runningTimer && {
      ...runningTimer,
      end: calculateTimerEnd(runningTimer.start, now),
    };
    if (stoppedEntry) {
      await writer.writeRecords([
        {
          action: 'update',
          entity: 'timeEntry',
          id: stoppedEntry.id,
          fields: { end: stoppedEntry.end },
        },
        { action: 'create', entity: 'timeEntry', id: writer.createId(), fields },
      ]);
    } else {
      await writer.createRecord('timeEntry', fields);
    }
    haptics.playFeedback('impact');
    onSaved?.();
    if (stoppedEntry) await reportStop(stoppedEntry);
  });

  const stopAction = useAction(async ({ note, onSaved }: TimerOptions = {}) => {
    if (!runningTimer) return;
    const end = calculateTimerEnd(runningTimer.start, new Date());
    await writer.updateRecord('timeEntry', runningTimer.id, note ? { end, note } : { end });
    haptics.playFeedback('success');
    onSaved?.();
    await reportStop({ ...runningTimer, end });
  });

  return { runningTimer, startTimer: startAction.run, stopTimer: stopAction.run };
}
