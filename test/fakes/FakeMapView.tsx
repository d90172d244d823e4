import { Pressable, View } from 'react-native';

/**
 * Read what is drawn from `screen.getByTestId('map-view').props`, and send gestures with
 * `fireEvent(map, 'longPress', coordinate)`. Markers are found by their accessibility labels.
 */
export function FakeMapView({ markers, ...props }) {
  return (
    <View testID="map-view" {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          accessibilityRole={marker.onPress ? 'button' : 'image'}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={() => marker.onPress?.()}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
