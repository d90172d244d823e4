import { useLocalSearchParams } from 'expo-router';

import { RecordEditor } from '../../../src/components/record/RecordEditor';
import { RecordPlaceholderScreen } from '../../../src/components/record/RecordPlaceholderScreen';
import { useEditableRecord } from '../../../src/hooks/records/useRecord';

export default function RecordEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, editable } = useEditableRecord(id);
  return editable ? <RecordEditor {...editable} /> : <RecordPlaceholderScreen query={query} />;
}
