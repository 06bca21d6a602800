import { createContext, type ReactNode, use } from 'react';
import { type FieldError, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, Row, Stack } from '@/components/common';
import { Notice, Sheet, useLeaveGuard, useLeaveQuestion } from '@/components/shared';
import { PageFrameContext } from '@/components/shared/page-frame';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { useFailureText } from '@/components/shared/use-failure-text';
import { useLayout } from '@/components/theme';

import { WHOLE_FORM } from './resolver';
import type { FormHandle } from './use-form';

/** What Enter does in a text field. */
export const SubmitContext = createContext<(() => Promise<void>) | undefined>(undefined);

interface OfForm<Input extends FieldValues, Output> {
  form: FormHandle<Input, Output>;
}

function LeaveGuard<Input extends FieldValues, Output>({ form }: OfForm<Input, Output>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useLeaveGuard(isDirty, isSubmitting);
  return null;
}

/** Stacks fields and lets Enter submit them. With `guard` it asks before unsaved changes, or a save under way, are left behind. */
export function Form<Input extends FieldValues, Output>({
  form,
  guard,
  children,
}: OfForm<Input, Output> & { guard?: boolean; children: ReactNode }): ReactNode {
  return (
    <SubmitContext value={form.submit}>
      {guard && <LeaveGuard form={form} />}
      <Stack gap="lg">{children}</Stack>
    </SubmitContext>
  );
}

type SubmitProps = Omit<ButtonProps, 'onPress' | 'busy'>;

/** The form's button, under the reason why the last try failed. It may stand outside `Form`, in a foot bar. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  ...button
}: OfForm<Input, Output> & SubmitProps): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const fault = errors.root ?? (errors[WHOLE_FORM] as FieldError | undefined);
  const outOfSight = Object.keys(errors).some((name) => !form.alwaysShown.includes(name));
  const faultText = useFailureText(fault && { kind: fault.type, message: fault.message });
  const failure = faultText ?? (outOfSight && t('common.checkFields'));
  useAnnouncement(failure);
  const notice = !!failure && <Notice tone="danger" message={failure} />;
  const submit = <Button writes {...button} busy={isSubmitting} onPress={form.submit} />;
  const { width, inFoot } = use(PageFrameContext);
  const { phone } = useLayout();
  return inFoot && !phone && width !== 'narrow' ? (
    <Row gap="lg">
      <Stack grow>{notice}</Stack>
      <Stack style={{ minWidth: 220 }}>{submit}</Stack>
    </Row>
  ) : (
    <Stack gap="sm">
      {notice}
      {submit}
    </Stack>
  );
}

interface FormSheetProps {
  title: string;
  submit: SubmitProps;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before it closes on typed text. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  title,
  submit,
  onClose,
  children,
}: OfForm<Input, Output> & FormSheetProps): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const mayLeave = useLeaveQuestion(isSubmitting);
  const close = async (): Promise<void> => {
    if (!(isDirty || isSubmitting) || (await mayLeave())) onClose();
  };
  return (
    <Sheet title={title} onClose={() => void close()}>
      <Form form={form}>
        {children}
        <SubmitButton form={form} {...submit} />
      </Form>
    </Sheet>
  );
}
