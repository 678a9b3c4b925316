import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { useOpenOverlay } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRunAction } from '@/hooks/useAction';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useServices } from '@/hooks/useServices';
import type { Task } from '@/models/records';

import { TaskSheet } from './TaskSheet';

export function TaskRow({ task }: { task: Task }): ReactElement {
  const writer = useRecordWriter();
  const runAction = useRunAction();
  const openOverlay = useOpenOverlay();
  const { haptics } = useServices();

  function toggleDone(): void {
    haptics.playFeedback('selection');
    void runAction(() => writer.updateRecord('task', task.id, { done: !task.done }));
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.done}
        onPress={toggleDone}
        style={styles.checkbox}
      >
        <Icon
          name={task.done ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={task.done ? 'success' : 'control'}
        />
      </Touchable>
      <Touchable
        aria-label={`Edit ${task.title}`}
        onPress={() => openOverlay(<TaskSheet task={task} />)}
        style={styles.titleButton}
      >
        <Text color={task.done ? 'secondary' : 'text'} style={task.done && styles.doneTitle}>
          {task.title}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', marginLeft: -theme.space.card },
  checkbox: { alignItems: 'center', justifyContent: 'center', width: 52, minHeight: 52 },
  titleButton: { flex: 1, justifyContent: 'center', paddingVertical: 10 },
  doneTitle: { textDecorationLine: 'line-through' },
}));
