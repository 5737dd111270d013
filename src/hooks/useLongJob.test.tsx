import { act, renderHook } from '@testing-library/react-native';
import { offlinePhone } from '../../test/phone/testPhone';
import { ServicesContext } from '../contexts/ServicesContext';
import { CancelledError } from '../domain/longJob';
import { useLongJob } from './useLongJob';

async function openScreen() {
  const { services, device } = await offlinePhone();
  const { result } = await renderHook(useLongJob, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { job: result.current, isScreenHeldOn: () => device.keepAwake.holds.size > 0 };
}

it('holds the screen on while a job runs', async () => {
  const { job, isScreenHeldOn } = await openScreen();

  const ran = await act(() => job.run(async () => isScreenHeldOn()));

  expect(ran).toEqual({ result: true });
});

it('lets the screen sleep once a job is cancelled', async () => {
  const { job, isScreenHeldOn } = await openScreen();

  await act(() => job.run(() => Promise.reject(new CancelledError())));

  expect(isScreenHeldOn()).toBe(false);
});
