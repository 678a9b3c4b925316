import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldError } from '@/components/ui/Field';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useConfirmDiscard } from '@/components/ui/useConfirm';
import type { Tone } from '@/constants/theme';
import type { FormState } from '@/hooks/useForm';

import { BottomBar } from './BottomBar';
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
      <BottomBar>
        {form.hasVisibleErrors && <FieldError message="Check the marked fields above." />}
        <SubmitButton form={form} title={submitTitle} tone={submitTone} />
      </BottomBar>
    </KeyboardStickyView>
  );

  return (
    <Screen title={title} headerRight={headerRight} bottomBar={saveBar}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
