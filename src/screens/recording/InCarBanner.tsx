import { useEffect, type ReactElement } from 'react';
import { Banner, Button } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import type { GpsSignal, LiveRecording } from '../../domain/liveRecording';
import { useLocationAccess } from '../../hooks/recording/useLocationAccess';
import { blockerOf } from '../../services/recording/access';
import { AccessBanner } from './AccessBanner';

/** Fixes have stopped. If that is because location was switched off, it says so. */
function LostGpsBanner(): ReactElement {
  const { recording } = useStrings();
  const { recorder } = useServices();
  const access = useLocationAccess().data;
  const isBlocked = access !== undefined && blockerOf(access) !== null;

  // A task started while location was off never delivers, so it is started again once that ends.
  useEffect(() => (isBlocked ? () => void recorder.resume() : undefined), [isBlocked, recorder]);

  if (isBlocked) return <AccessBanner access={access} />;
  return <Banner tone="caution" title={recording.weakGps} />;
}

interface InCarBannerProps {
  live: LiveRecording;
  signal: GpsSignal;
}

/** Only the most pressing message, so that the figures keep their room. */
export function InCarBanner({ live, signal }: InCarBannerProps): ReactElement | null {
  const { recording } = useStrings();
  const { recorder } = useServices();

  if (live.saveProblem) {
    const { title, body } = recording.saveProblems[live.saveProblem];
    return <Banner tone="error" title={title} message={body} />;
  }
  if (live.prompt) {
    return (
      <Banner tone="info" title={recording.prompts[live.prompt].title}>
        <Button
          variant="secondary"
          label={recording.keepRecording}
          onPress={recorder.keepRecording}
        />
      </Banner>
    );
  }
  if (signal.quality === 'lost') return <LostGpsBanner />;
  return signal.quality === 'weak' ? <Banner tone="caution" title={recording.weakGps} /> : null;
}
