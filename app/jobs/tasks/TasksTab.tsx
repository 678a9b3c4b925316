import { type ReactElement, useRef } from 'react';
import { type FlatList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { JobRecordsGate } from '@/app/jobs/JobRecordsGate';
import { OrderedList } from '@/components/OrderedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useJobRecords } from '@/hooks/useJobRecords';
import { useJobSummary } from '@/hooks/useJobSummary';
import { useLabels } from '@/hooks/useLabels';
import { describeTaskProgress } from '@/models/describeJob';
import type { Task } from '@/models/records';

import { NewTaskField } from './NewTaskField';
import { TaskRow } from './TaskRow';

export function TasksTab({ jobId }: { jobId: string }): ReactElement {
  const labels = useLabels();
  const { task: tasks } = useJobRecords(jobId);
  const summary = useJobSummary(jobId);
  const progressText = describeTaskProgress(summary, labels.task);
  const listRef = useRef<FlatList<Task>>(null);
  // A task that arrives from a teammate leaves the scroll position alone.
  const isAddingTask = useRef(false);

  function revealAddedTask(_contentWidth: number, contentHeight: number): void {
    if (isAddingTask.current) listRef.current?.scrollToOffset({ offset: contentHeight });
    isAddingTask.current = false;
  }

  const progress = summary.taskCount > 0 && (
    <View style={styles.progress}>
      <View style={styles.progressBar}>
        <ProgressBar
          fraction={summary.doneTaskCount / summary.taskCount}
          accessibilityLabel={progressText}
        />
      </View>
      <Text variant="detail" color="secondary" style={styles.progressText}>
        {progressText}
      </Text>
    </View>
  );

  return (
    <JobRecordsGate jobId={jobId}>
      <View style={styles.top}>
        <NewTaskField jobId={jobId} tasks={tasks} onAdd={() => (isAddingTask.current = true)} />
        {progress}
      </View>
      <OrderedList
        ref={listRef}
        onContentSizeChange={revealAddedTask}
        entity="task"
        items={tasks}
        getTitle={(task) => task.title}
        renderContent={(task) => <TaskRow task={task} />}
        footer={
          tasks.length < 2 ? null : (
            <Text variant="caption" color="secondary" isCentered>
              Hold a handle and drag to change the order.
            </Text>
          )
        }
        emptyState={
          <EmptyState
            icon="checkbox-outline"
            title={`No ${labels.task.lowerPlural} yet`}
            message="List the steps above and tick them off as you go."
          />
        }
      />
    </JobRecordsGate>
  );
}

const styles = StyleSheet.create((theme) => ({
  top: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.maxContentWidth,
    gap: theme.space.gutter,
    paddingHorizontal: theme.space.gutter,
    paddingTop: theme.space.gutter,
    paddingBottom: 4,
  },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.gap,
    paddingHorizontal: 4,
  },
  progressBar: { flex: 1, minWidth: 60 },
  progressText: { flexShrink: 1 },
}));
