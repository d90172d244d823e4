import { act, fireEvent, screen } from '@testing-library/react-native';

export const advanceTimers = (durationMs = 5) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const getMap = () => screen.getByTestId('map-view');

export const getLineIds = () => getMap().props.lines.map(({ id }) => id);

/** Presses the last control with `name`, which is the one on the top screen or sheet. */
export async function pressControl(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTimers();
}

export async function fireMapEvent(name, value = undefined) {
  fireEvent(getMap(), name, value);
  await advanceTimers();
}
