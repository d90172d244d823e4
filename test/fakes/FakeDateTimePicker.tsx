import { View } from 'react-native';

/** Choose a time with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', instant)`. */
export function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}
