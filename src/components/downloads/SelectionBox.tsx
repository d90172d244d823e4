import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { mapColors } from '../../constants/map';
import { colors, radii, sizes } from '../../constants/theme';
import type { Rectangle } from '../../domain/map/labelLayout';
import { CORNERS, dragCorner, getCornerPoint, type Corner } from '../../domain/map/selectionBox';
import type { Size } from '../../domain/map/viewport';

const HANDLE_SIZE_PT = 20;

interface SelectionBoxProps {
  box: Rectangle;
  mapSize: Size;
  /** Given, the corners can be dragged. */
  onChange?(box: Rectangle): void;
}

function CornerHandle(props: Required<SelectionBoxProps> & { corner: Corner }) {
  const { box, mapSize, corner, onChange } = props;
  const dragStart = useRef({ box, pageX: 0, pageY: 0 });
  const { x, y } = getCornerPoint(box, corner);

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    dragStart.current = { box, pageX, pageY };
    // True keeps Android's native map from taking over the gesture.
    return true;
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const start = dragStart.current;
    const offset = { x: pageX - start.pageX, y: pageY - start.pageY };
    onChange(dragCorner(start.box, corner, offset, mapSize));
  }

  return (
    <View
      testID={`box-corner-${corner}`}
      style={[styles.target, { left: x - sizes.touchTarget / 2, top: y - sizes.touchTarget / 2 }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
    >
      <View style={styles.handle} />
    </View>
  );
}

/** Frames part of a map and dims the rest. The map under it still takes gestures. */
export function SelectionBox({ box, mapSize, onChange }: SelectionBoxProps) {
  const { x, y, width, height } = box;
  const dimmedMargins = {
    borderLeftWidth: Math.max(x, 0),
    borderTopWidth: Math.max(y, 0),
    borderRightWidth: Math.max(mapSize.width - x - width, 0),
    borderBottomWidth: Math.max(mapSize.height - y - height, 0),
  };
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.dimmer, dimmedMargins]} />
      <View
        style={[styles.frame, { left: x - 1, top: y - 1, width: width + 2, height: height + 2 }]}
      />
      {onChange &&
        CORNERS.map((corner) => (
          <CornerHandle key={corner} {...{ box, mapSize, corner, onChange }} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  dimmer: { borderColor: mapColors.outsideSelection, pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 3,
    borderColor: colors.plannedRoute,
    pointerEvents: 'none',
  },
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE_PT,
    height: HANDLE_SIZE_PT,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.plannedRoute,
    backgroundColor: colors.white,
  },
});
