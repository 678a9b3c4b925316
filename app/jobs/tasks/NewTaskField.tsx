import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput, type TextInputHandle } from '@/components/ui/TextInput';
import { useConfirmDiscard } from '@/components/ui/useConfirm';
import { useDescribeError } from '@/hooks/useDescribeError';
import { useLabels } from '@/hooks/useLabels';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { getFieldErrors } from '@/models/formErrors';
import { getNextOrder } from '@/models/order';
import type { Task } from '@/models/records';
import { TaskFieldsSchema } from '@/services/api/generated/schemas.gen';

interface NewTaskFieldProps {
  jobId: string;
  tasks: readonly Task[];
  /** Called before the task is written. */
  onAdd: () => void;
}

/** Adds a task on Return and keeps the keyboard open for the next one. */
export function NewTaskField({ jobId, tasks, onAdd }: NewTaskFieldProps): ReactElement {
  const labels = useLabels();
  const writer = useRecordWriter();
  const describeError = useDescribeError();
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const inputRef = useRef<TextInputHandle>(null);
  // The task added last may not be in `tasks` yet when the next one is submitted.
  const lastAddedOrder = useRef(0);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const title = text.trim();

  usePreventRemove(title !== '', async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  async function addTask(): Promise<void> {
    inputRef.current?.focus();
    if (title === '') return;
    const titleError = getFieldErrors(TaskFieldsSchema, { title }).title;
    setError(titleError);
    if (titleError) return;

    const order = getNextOrder([...tasks, { order: lastAddedOrder.current }]);
    lastAddedOrder.current = order;
    setText('');
    onAdd();
    try {
      await writer.createRecord('task', { jobId, title, order });
    } catch (writeError) {
      setText((typedText) => `${title} ${typedText}`.trim());
      setError(describeError(writeError));
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.box}>
        <TextInput
          ref={inputRef}
          aria-label={`New ${labels.task.lower}`}
          placeholder={`New ${labels.task.lower}`}
          value={text}
          onChangeText={setText}
          returnKeyType="next"
          blurOnSubmit={false}
          onSubmitEditing={addTask}
        />
        <IconButton
          icon="add"
          isTinted
          accessibilityLabel={`Add ${labels.task.lower}`}
          onPress={addTask}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 3,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
