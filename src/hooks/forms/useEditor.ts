import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useRef } from 'react';
import type { z } from 'zod';
import { refreshScreens } from '../../contexts/LogbookProvider';
import type { Transaction } from '../../services/database/database';
import { useLogbookWrite } from '../useLogbookWrite';
import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';

interface EditorOptions<Typed extends FieldValues, Values, Result> {
  schema: z.ZodType<Values, Typed>;
  /** Untouched fields follow it, so that saving doesn't undo what a sync brought meanwhile. */
  initial: NoInfer<Typed>;
  save(tx: Transaction, values: Values): Promise<Result>;
  /** Where to go once saved. Left out, the editor closes. */
  afterSave?(result: Result): void;
}

export interface Editor<Typed extends FieldValues, Values> extends DiscardGuard {
  form: UseFormReturn<Typed, unknown, Values>;
  isSaving: boolean;
  submit(): Promise<void>;
}

/** A form that checks its fields, saves in one transaction and asks before discarding edits. */
export function useEditor<Typed extends FieldValues, Values, Result>({
  schema,
  initial,
  save,
  afterSave,
}: EditorOptions<Typed, Values, Result>): Editor<Typed, Values> {
  const router = useRouter();
  const write = useLogbookWrite();
  const queries = useQueryClient();
  const form = useForm<Typed, unknown, Values>({
    resolver: zodResolver(schema),
    values: initial,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const hasBegunSaving = useRef(false);

  async function saveAndLeave(values: Values): Promise<void> {
    // A second tap while the editor closes must not add a second row.
    if (hasBegunSaving.current) return;
    hasBegunSaving.current = true;
    const saved = await write((tx) => save(tx, values));
    hasBegunSaving.current = saved !== null;
    if (!saved) return;
    // Otherwise the screen behind would show its old data for a moment.
    await refreshScreens(queries);
    guard.allowLeaving();
    if (afterSave) afterSave(saved.result);
    else router.back();
  }

  return {
    form,
    isSaving: form.formState.isSubmitting,
    submit: () => form.handleSubmit(saveAndLeave)(),
    ...guard,
  };
}
