import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { StoreApi } from 'zustand/vanilla';
import type { Connectivity } from '../../src/device/Device';
import { createStandInConnectivity } from './connectivity';
import type { DevSettings } from './devSettings';

/** The real network, behind a switch that fails every request while it is off. */
export function createSignalSwitch(
  real: Connectivity,
  settings: StoreApi<DevSettings>,
): { connectivity: Connectivity; transport: AxiosAdapter } {
  const { hasSignal, onChange } = createStandInConnectivity(true);
  const network = axios.getAdapter(axios.defaults.adapter);
  const isOnline = async (): Promise<boolean> => settings.getState().hasSignal && real.isOnline();
  const announce = async (): Promise<void> => hasSignal.setState(await isOnline());
  real.onChange(announce);
  settings.subscribe(announce);
  void announce();

  return {
    connectivity: { isOnline, onChange },
    async transport(config) {
      if (settings.getState().hasSignal) return network(config);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    },
  };
}
