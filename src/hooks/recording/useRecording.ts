import { useNavigation, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { LiveRecording } from '../../domain/liveRecording';

/** Changes with every fix. */
export function useRecording(): LiveRecording | null {
  return useStore(useServices().recorder.store, (state) => state.recording);
}

/** The lap being driven, or null when nothing is being recorded. */
export function useRecordingLap(): number | null {
  return useStore(useServices().recorder.store, (state) => state.recording?.lapNumber ?? null);
}

/** For the screen that the app opens on: it gives way to a recording that is running. */
export function useReturnToRecording(): void {
  const { recorder } = useServices();
  const router = useRouter();
  const navigation = useNavigation();

  useEffect(() => {
    if (recorder.store.getState().recording && navigation.isFocused()) router.push('/record');
  }, [navigation, recorder, router]);
}

export function useScreenKeptAwake(): void {
  const { keepAwake } = useServices().device;
  useEffect(() => keepAwake.hold(), [keepAwake]);
}
