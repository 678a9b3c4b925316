import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/ui/toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { formatDurationWithUnits } from '@/models/numberFormat';
import { canChangeEntry } from '@/models/entryPermissions';
import type { TimeEntry } from '@/models/records';
import { calculateTimerEnd, createRunningSpan, LONG_ENTRY_MINUTES } from '@/models/timer';
import { calculateMinutes } from '@/models/totals';
import type { RecordWrite } from '@/services/sync/RecordWriter';

import { useAction } from './useAction';
import { useCurrentMember } from './useCurrentMember';
import { useJobTitle } from './useJobTitle';
import { useLabels } from './useLabels';
import { useRecordReader } from './useRecordReader';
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
  const reader = useRecordReader();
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

  /** Returns false when another device stopped `entry` while the switch dialog was open. */
  async function isStillRunning({ id, jobId }: TimeEntry): Promise<boolean> {
    const { timeEntry: entries } = await reader.readJobRecords(jobId);
    return entries.some((entry) => entry.id === id && entry.end === null);
  }

  const startAction = useAction(async (jobId: string, { note, onSaved }: TimerOptions = {}) => {
    if (runningTimer && !(await confirmSwitch(runningTimer))) return;
    const now = new Date();
    const fields = { jobId, memberId: timerMemberId, note, ...createRunningSpan(now) };
    const writes: RecordWrite[] = [
      { action: 'create', entity: 'timeEntry', id: writer.createId(), fields },
    ];
    let stoppedEntry: TimeEntry | undefined;
    if (runningTimer && (await isStillRunning(runningTimer))) {
      const end = calculateTimerEnd(runningTimer.start, now);
      writes.unshift({
        action: 'update',
        entity: 'timeEntry',
        id: runningTimer.id,
        fields: { end },
      });
      stoppedEntry = { ...runningTimer, end };
    }
    await writer.writeRecords(writes);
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
