import { useNavigation, useRouter } from 'expo-router';
import { useState } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { prepareToRecord } from '../../services/recording/access';
import type { Destination } from '../../services/recording/destination';
import type { SavedRecording } from '../../services/recording/sessionRows';
import { useDialogs } from '../useDialogs';

export function useStart(): { isStarting: boolean; start(destination: Destination): void } {
  const { device, recorder } = useServices();
  const dialogs = useDialogs();
  const strings = useStrings();
  const [isStarting, setIsStarting] = useState(false);

  async function start(destination: Destination): Promise<void> {
    setIsStarting(true);
    try {
      if (!(await prepareToRecord(device, strings))) return;
      await recorder.start(destination);
      device.system.buzz();
    } catch (error) {
      const { title, message } = strings.recording.startFailed;
      dialogs.alertFailure(title, error, message);
    } finally {
      setIsStarting(false);
    }
  }

  return { isStarting, start };
}

/** Stopping leads to the session, so `isStopping` stays true unless it fails. */
export function useStop(): { isStopping: boolean; stop(): void } {
  const { device, recorder } = useServices();
  const dialogs = useDialogs();
  const { common, recording } = useStrings();
  const router = useRouter();
  const navigation = useNavigation();
  const [isStopping, setIsStopping] = useState(false);

  function leaveFor(saved: SavedRecording | null): void {
    const { title, message } = recording.nothingRecorded;
    if (!saved) dialogs.alert(title, message);
    // If the driver went back during the save, the screen replaced here would be Home.
    if (!navigation.isFocused()) return;
    if (!saved) return router.back();
    const params = { sessionId: saved.sessionId };
    router.replace({ pathname: '/session/[sessionId]', params });
    if (saved.isLineProvisional) router.push({ pathname: '/edit/line', params });
  }

  function explain(error: unknown): void {
    setIsStopping(false);
    dialogs.alertFailure(common.errors.saveFailed, error, recording.stopFailed);
  }

  return {
    isStopping,
    stop() {
      setIsStopping(true);
      device.system.buzz();
      recorder.stop().then(leaveFor, explain);
    },
  };
}
