import type { ReactElement } from 'react';
import { RowGroup, SwitchRow } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { usePhoneSettings } from '../../hooks/settings/useSettings';

export function DrivingOptions(): ReactElement {
  const { recording } = useStrings();
  const phone = usePhoneSettings();
  return (
    <RowGroup>
      <SwitchRow
        icon="volume-high-outline"
        {...recording.speak}
        isOn={phone.speaksLapTimes}
        onChange={(speaksLapTimes) => phone.change({ speaksLapTimes })}
      />
      <SwitchRow
        icon="eye-off-outline"
        {...recording.hide}
        isOn={phone.hidesTimes}
        onChange={(hidesTimes) => phone.change({ hidesTimes })}
      />
    </RowGroup>
  );
}
