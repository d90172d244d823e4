import { act, fireEvent, screen } from '@testing-library/react-native';

export const advanceTimers = (durationMs = 5) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const getMap = () => screen.getByTestId('map-view');

export const getLineIds = () => getMap().props.lines.map(({ id }) => id);

export async function fireMapEvent(name, value = undefined) {
  fireEvent(getMap(), name, value);
  await advanceTimers();
}
