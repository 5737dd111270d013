import type { ReactElement } from 'react';
import { Banner, Button } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import type { LocationAccess } from '../../device/recording';
import { blockerOf } from '../../services/recording/access';

/** Says what blocks or endangers a recording, and links to Settings. */
export function AccessBanner({ access }: { access: LocationAccess }): ReactElement | null {
  const { common, recording } = useStrings();
  const { system, gps } = useServices().device;
  const blocker = blockerOf(access);
  if (!blocker && access.permission === 'always') return null;

  const text = blocker ? recording.blockers[blocker] : recording.whileInUse;
  const open = blocker === 'servicesOff' ? gps.openServicesSettings : system.openSettings;
  return (
    <Banner tone={blocker ? 'error' : 'caution'} {...text}>
      <Button variant="secondary" size="small" label={common.openSettings} onPress={open} />
    </Banner>
  );
}
