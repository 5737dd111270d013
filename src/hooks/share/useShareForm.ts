import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useStrings } from '../../contexts/LanguageContext';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import { slug as validSlug } from '../../domain/wire';
import type { Strings } from '../../i18n';
import { ServerError } from '../../services/account/serverError';
import {
  saveShareSettings,
  type ShareSettings,
  type WantedShare,
} from '../../services/account/share';
import { slugOfTyped } from '../../services/account/typedSlug';
import { requiredName } from '../forms/fields';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useDialogs } from '../useDialogs';
import { SHARE_CHECK_KEY } from './useShare';

type Fields = { displayName: string; slug: string };

interface ShareForm {
  control: Control<Fields, unknown, Fields>;
  /** The slug that saving would ask for, or null while what is typed makes none. */
  slug: string | null;
  hasEdits: boolean;
  isSaving: boolean;
  save(): void;
  setPublic(isPublic: boolean): void;
}

function schemaOf(strings: Strings): z.ZodType<Fields, Fields> {
  return z.object({
    displayName: requiredName(strings),
    slug: z
      .string()
      .transform(slugOfTyped)
      .refine(
        (slug) => slug === '' || validSlug.safeParse(slug).success,
        strings.share.slugInvalid,
      ),
  });
}

export function useShareForm(saved: ShareSettings): ShareForm {
  const services = useServices();
  const database = useDatabase();
  const strings = useStrings();
  const dialogs = useDialogs();
  const queries = useQueryClient();
  const savedFields = { displayName: saved.displayName, slug: saved.slug ?? '' };
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(schemaOf(strings)),
    values: savedFields,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const typedSlug = useWatch({ control, name: 'slug' });
  useDiscardGuard(formState.isDirty);

  const saving = useMutation({
    mutationFn: (wanted: WantedShare) => saveShareSettings(services, database, wanted),
    onError(error) {
      const { saveFailed } = strings.common.errors;
      if (error instanceof ServerError) dialogs.alert(saveFailed, strings.share.notSaved);
      else dialogs.alertFailure(saveFailed, error);
      // If only the answer was lost, the server did save it.
      void queries.invalidateQueries({ queryKey: SHARE_CHECK_KEY });
    },
  });

  function saveFields(fields: Fields, isPublic: boolean): void {
    const wanted = { ...fields, isPublic };
    saving.mutate(wanted, {
      onSuccess(outcome) {
        if (outcome === 'saved') reset(fields, { keepDirtyValues: false });
        else setError('slug', { message: strings.share[outcome] }, { shouldFocus: true });
      },
    });
  }

  return {
    control,
    slug: validSlug.safeParse(slugOfTyped(typedSlug)).data ?? null,
    hasEdits: formState.isDirty,
    isSaving: saving.isPending,
    save: () => void handleSubmit((fields) => saveFields(fields, saved.isPublic))(),
    setPublic(isPublic) {
      if (saving.isPending) return;
      if (isPublic) void handleSubmit((fields) => saveFields(fields, true))();
      // A half-typed field must never stand in the way of going private.
      else saving.mutate({ ...savedFields, isPublic });
    },
  };
}
