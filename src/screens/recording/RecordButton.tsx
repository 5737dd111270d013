import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { FloatingRecordButton } from '../../components/recording/FloatingRecordButton';
import { useRecordingLap, useReturnToRecording } from '../../hooks/recording/useRecording';

/** Floats over Home. It starts a recording, or leads back to the one that is running. */
export function RecordButton(): ReactElement {
  const router = useRouter();
  const lapNumber = useRecordingLap();
  useReturnToRecording();
  return <FloatingRecordButton lapNumber={lapNumber} onPress={() => router.navigate('/record')} />;
}
