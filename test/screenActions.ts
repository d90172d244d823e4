import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderRoutes';

/** Presses the last control with `name`, which is the one on the top screen or sheet. */
export async function pressControl(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

/** Like pressControl, but throws when several controls match `name`. */
export async function pressUniqueControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
