import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useDatabase } from '../../contexts/ServicesContext';
import { carryChoices, type ChosenLap } from '../../domain/laps/carryChoices';
import { timedLapsOf } from '../../domain/laps/lap';
import { planLine, type LineChoice, type LinePlan } from '../../domain/laps/linePlan';
import { loadLineEdit, saveLineEdit, type LineEdit } from '../../services/timing/lineEdit';
import { useEditor } from '../forms/useEditor';
import { useLongSave, type LongSave } from './useLongSave';

/** Read once: a sync that arrives meanwhile must not move the line under the driver's finger. */
export function useLineEdit(sessionId: string): UseQueryResult<LineEdit | 'noTrace' | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['lineEdit', sessionId],
    queryFn: () => loadLineEdit(database, sessionId),
  });
}

interface LineEditor {
  choice: LineChoice;
  choose(choice: LineChoice): void;
  plan: LinePlan;
  /** As they will be saved, with the driver's valid/invalid choices carried over. */
  laps: ChosenLap[];
  canSave: boolean;
  isSaving: boolean;
  saving: LongSave;
  submit(): Promise<void>;
}

export function useLineEditor(edit: LineEdit): LineEditor {
  const saving = useLongSave();
  const { form, isSaving, submit } = useEditor({
    schema: z.object({ line: z.custom<LineChoice>() }),
    initial: { line: edit.initialChoice },
    save: (tx, { line }) =>
      saving.run((options) => saveLineEdit(tx, edit, planLine(edit, line), options)),
  });
  const { value: choice, onChange } = useController({ control: form.control, name: 'line' }).field;
  const plan = useMemo(() => planLine(edit, choice), [edit, choice]);
  const laps = carryChoices(edit.savedLaps, plan.laps);
  const canSave = timedLapsOf(laps).length > 0;
  return { choice, choose: onChange, plan, laps, canSave, isSaving, saving, submit };
}
