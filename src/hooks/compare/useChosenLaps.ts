import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { loadChosenLaps, type ChosenLaps } from '../../services/analysis/chosenLaps';
import { useLogbookQuery } from '../useLogbookQuery';

/** The first lap becomes the reference. */
export type ChooseLaps = (laps: readonly { id: string }[]) => void;

/** The laps that the route names. */
export function useChosenLaps(): { chosen: UseQueryResult<ChosenLaps | null>; choose: ChooseLaps } {
  const router = useRouter();
  const { layoutId = '', laps = '' } = useLocalSearchParams<{ layoutId?: string; laps?: string }>();
  return {
    chosen: useLogbookQuery(['chosenLaps', layoutId, laps], (reader) =>
      loadChosenLaps(reader, layoutId, laps.split(',')),
    ),
    choose: (picked) => router.setParams({ laps: picked.map((lap) => lap.id).join() }),
  };
}
