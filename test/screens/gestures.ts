import { screen, userEvent } from '@testing-library/react-native';

export async function tap(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces what the labelled field holds. */
export async function fillIn(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
