import { fireEvent, screen } from '@testing-library/react-native';

import RecordsScreen from '../app/(tabs)/records';
import RecordScreen from '../app/record/[id]';
import RecordEditorScreen from '../app/record/edit/[id]';
import { flushUpdates } from './renderRoutes';

export const RECORD_ROUTES = {
  '(tabs)/records': RecordsScreen,
  'record/[id]': RecordScreen,
  'record/edit/[id]': RecordEditorScreen,
  'plan/[id]': () => null,
  'sign-in': () => null,
};

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
