import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { Choices, Column, ListRow, RowGroup, Text } from '../../src/components/ui';
import type { Recorder } from '../../src/services/recording/recorder';
import type { DevSettings } from '../standIns/devSettings';
import type { StandInGps } from '../standIns/gps';
import type { StandInNotifications } from '../standIns/notifications';

const ON_OFF = { On: true, Off: false };

interface SettingProps<State, Key extends keyof State> {
  label: string;
  store: StoreApi<State>;
  name: Key;
  values: Record<string, State[Key]>;
}

function Setting<State, Key extends keyof State>({
  label,
  store,
  name,
  values,
}: SettingProps<State, Key>): ReactElement {
  const state = useStore(store);
  return (
    <Column gap="none">
      <Text variant="caption" color="inkSoft">
        {label}
      </Text>
      <Choices
        label={label}
        options={Object.entries(values).map(([text, value]) => ({ label: text, value }))}
        value={state[name]}
        onChange={(value) => store.setState({ ...state, [name]: value })}
      />
    </Column>
  );
}

interface SettingsProps {
  settings: StoreApi<DevSettings>;
}

export function CarControls({ settings, gps }: SettingsProps & { gps: StandInGps }): ReactElement {
  return (
    <>
      <Setting
        label="Speed-up"
        store={settings}
        name="speedUp"
        values={{ '1×': 1, '5×': 5, '20×': 20, '60×': 60 }}
      />
      <Setting
        label="Car"
        store={settings}
        name="isParked"
        values={{ Lapping: false, Parked: true }}
      />
      <Setting
        label="GPS quality"
        store={settings}
        name="gpsQuality"
        values={{ Good: 'good', Weak: 'weak', Lost: 'lost' }}
      />
      <Setting
        label="Location permission"
        store={gps.state}
        name="permission"
        values={{ Denied: 'denied', 'In use': 'whileInUse', Always: 'always' }}
      />
      <Setting label="Precise location" store={gps.state} name="isPrecise" values={ON_OFF} />
      <Setting label="Location services" store={gps.state} name="areServicesOn" values={ON_OFF} />
    </>
  );
}

/** On a phone the car's controls apply only while the simulated car stands in for the real GPS. */
export function GpsSourceControls({
  settings,
  gps,
  recorder,
}: SettingsProps & { gps: StandInGps; recorder: Recorder }): ReactElement {
  const { gpsSource } = useStore(settings);
  const isRecording = useStore(recorder.store, (state) => state.recording !== null);
  return (
    <>
      {!isRecording && (
        <Setting
          label="GPS"
          store={settings}
          name="gpsSource"
          values={{ 'Simulated car': 'simulated', Real: 'real' }}
        />
      )}
      {gpsSource === 'simulated' && <CarControls settings={settings} gps={gps} />}
    </>
  );
}

export function SignalControl({ settings }: SettingsProps): ReactElement {
  return <Setting label="Mobile signal" store={settings} name="hasSignal" values={ON_OFF} />;
}

export function NotificationDrawer({ drawer }: Pick<StandInNotifications, 'drawer'>): ReactElement {
  const { shown } = useStore(drawer);
  return (
    <>
      <Setting label="Notifications" store={drawer} name="isAllowed" values={ON_OFF} />
      {shown.map(({ id, title, body }) => (
        <RowGroup key={id}>
          <ListRow icon="notifications-outline" title={title} detail={body} />
        </RowGroup>
      ))}
    </>
  );
}
