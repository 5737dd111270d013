import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import { TextInput } from 'react-native';
import { AppProviders } from '../../src/contexts/AppProviders';
import type { DatePickerProps, NativeViews } from '../../src/device/views';
import type { TestPhone } from '../phone/testPhone';

const APP_FOLDER = join(__dirname, '../../app');

// What Metro's `require.context` gives the router.
const routes = Object.assign((file: string) => jest.requireActual(join(APP_FOLDER, file)), {
  id: 'app',
  resolve: (file: string) => file,
  keys: () =>
    readdirSync(APP_FOLDER, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => `./${file.replaceAll(sep, '/')}`),
});

/** A test picks a date by typing it into the input labelled "Pick <the field's label>". */
function DatePicker({ label, value, onChange, renderField }: DatePickerProps) {
  return (
    <>
      {renderField(() => undefined)}
      <TextInput aria-label={`Pick ${label}`} value={value} onChangeText={onChange} />
    </>
  );
}

/** Renders the real routes on a test phone, starting at `path`. */
export function openApp(phone: TestPhone, path = '/', views: Partial<NativeViews> = {}) {
  return render(
    <AppProviders services={phone.services} views={{ DatePicker, Map: null, ...views }}>
      <ExpoRoot context={routes} location={path} />
    </AppProviders>,
  );
}
