import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { FieldError } from '@/components/ui/Field';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useConfirmDiscard } from '@/components/ui/useConfirm';
import type { Tone } from '@/constants/theme';
import type { FormState } from '@/hooks/useForm';

import { Screen } from './Screen';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps {
  title: string;
  form: FormState;
  submitTitle?: string;
  submitTone?: Tone;
  headerRight?: ReactNode;
  children: ReactNode;
}

/** A scrolling form whose Save bar rides on the keyboard. Leaving it with edits asks first. */
export function FormScreen({
  title,
  form,
  submitTitle,
  submitTone,
  headerRight,
  children,
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const insets = useSafeAreaInsets();

  usePreventRemove(form.isDirty, async ({ data }) => {
    if (!form.hasUnsavedChanges() || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const saveBar = (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View style={styles.barContent}>
          {form.hasVisibleErrors && <FieldError message="Check the marked fields above." />}
          <SubmitButton form={form} title={submitTitle} tone={submitTone} />
        </View>
      </View>
    </KeyboardStickyView>
  );

  return (
    <Screen title={title} headerRight={headerRight} bottomBar={saveBar}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  barContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.maxContentWidth,
    gap: 8,
    padding: theme.space.gutter,
  },
}));
