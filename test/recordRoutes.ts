import RecordsScreen from '../app/(tabs)/records';
import RecordScreen from '../app/record/[id]';
import RecordEditorScreen from '../app/record/edit/[id]';

export const RECORD_ROUTES = {
  '(tabs)/records': RecordsScreen,
  'record/[id]': RecordScreen,
  'record/edit/[id]': RecordEditorScreen,
  'plan/[id]': () => null,
  'sign-in': () => null,
};
