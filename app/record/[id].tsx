import { useLocalSearchParams } from 'expo-router';

import { RecordDetail } from '../../src/components/record/RecordDetail';
import { RecordPlaceholderScreen } from '../../src/components/record/RecordPlaceholderScreen';
import { useRecordView } from '../../src/hooks/records/useRecord';

export default function RecordScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecordView(id);
  return query.data ? (
    <RecordDetail record={query.data} />
  ) : (
    <RecordPlaceholderScreen query={query} />
  );
}
