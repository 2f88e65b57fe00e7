import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, IconButton, navigateBack, StackScreen } from '../../design';
import { useDiscardGuard } from './useDiscardGuard';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** Receives valid values. Returns true when they were saved, and false to stay on the form. */
  onSubmit: (values: Output) => boolean | Promise<boolean>;
  /** Leaves the screen after a save. Defaults to going back. */
  onSaved?: () => void;
  /** Adds a button to the header. `onDelete` returns true when the record was deleted. */
  deletion?: { label: string; onDelete: () => boolean };
  children: ReactNode;
}

/** Pins the submit button, saves at most once, and asks before discarding changed values. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  onSaved = navigateBack,
  deletion,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { isDirty, submitCount } = useFormState({ control: form.control });
  // A ref, because a second tap can arrive before the next render.
  const phaseRef = useRef<'editing' | 'submitting' | 'finished'>('editing');
  useDiscardGuard(isDirty, () => phaseRef.current === 'finished');

  async function submitForm(): Promise<void> {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'submitting';
    Keyboard.dismiss();
    let isSaved = false;
    await form
      .handleSubmit(async (values) => {
        isSaved = await onSubmit(values);
      })()
      .finally(() => {
        phaseRef.current = isSaved ? 'finished' : 'editing';
      });
    if (isSaved) onSaved();
  }

  function deleteRecord(): void {
    if (phaseRef.current !== 'editing' || !deletion?.onDelete()) return;
    phaseRef.current = 'finished';
    Keyboard.dismiss();
    navigateBack();
  }

  return (
    <StackScreen
      title={title}
      dismissal="close"
      submitCount={submitCount}
      headerAction={
        deletion && <IconButton icon={Trash} label={deletion.label} onPress={deleteRecord} />
      }
      footer={<Button label={submitLabel} onPress={() => void submitForm()} />}
    >
      {children}
    </StackScreen>
  );
}
