import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { buildCoordinate, ORIGIN } from '../../../test/builders/buildRoute';
import { DeviceMapView } from './DeviceMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    __esModule: true,
    default({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return createElement('NativeMap', { testID: 'native-map', ...props });
    },
    UrlTile: 'UrlTile',
    Polyline: 'Polyline',
    Circle: 'Circle',
    Marker: 'Marker',
  };
});
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///My%20Documents' },
  Directory: function Directory(parent, name) {
    this.uri = `${parent}/${name}/`;
  },
}));

const urlTemplate = 'https://shirube.test/tiles/{z}/{x}/{y}.png';
const savedLayer = {
  id: 'saved',
  urlTemplate,
  savedDirectory: 'tiles/base',
  maxNativeZoom: 16,
  isEnabled: true,
};
const onlineLayer = { ...savedLayer, id: 'online', savedDirectory: null };
const marker = {
  id: 'pin',
  coordinate: ORIGIN,
  size: { width: 100, height: 40 },
  accessibilityLabel: 'Pin',
};

function buildLine(id, fields = {}) {
  const coordinates = [ORIGIN, buildCoordinate(0, 100)];
  return {
    id,
    coordinates,
    color: 'red',
    widthPt: 4,
    casingColor: null,
    isDashed: false,
    ...fields,
  };
}

function renderMap(overrides = {}, platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    size: { width: 390, height: 700 },
    cameraRequest: { center: ORIGIN, zoom: 14, isAnimated: false },
    minZoom: 9,
    maxZoom: 17,
    isInteractive: true,
    isFocused: true,
    tileLayers: [savedLayer, onlineLayer],
    savedTileRevision: 0,
    lines: [],
    circles: [],
    markers: [],
    onCameraChange: jest.fn(),
    onPan: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    ...overrides,
  };
  render(<DeviceMapView {...props} />);
  return {
    ...props,
    update: (changes) => screen.rerender(<DeviceMapView {...props} {...changes} />),
  };
}

const getMap = () => screen.getByTestId('native-map');
const getAll = (type) => screen.UNSAFE_getAllByType(type);

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockReturnValue(new Promise(() => {}));
  jest.spyOn(AccessibilityInfo, 'addEventListener').mockReturnValue({ remove() {} });
});

afterEach(() => jest.restoreAllMocks());

describe('tile layers', () => {
  it('reads saved tiles from a plain path, and never writes there', () => {
    renderMap();

    const [saved, online] = getAll('UrlTile').map(({ props }) => props);
    expect(saved).toMatchObject({ tileCachePath: '/My Documents/tiles/base', offlineMode: true });
    expect(online).toMatchObject({ tileCachePath: undefined, offlineMode: false });
  });

  it('lets only the bottom layer replace the map content', () => {
    renderMap();

    expect(getAll('UrlTile').map(({ props }) => props.shouldReplaceMapContent)).toEqual([
      true,
      false,
    ]);
  });

  it('keeps a disabled online layer mounted, in offline mode', () => {
    const { update } = renderMap();
    const [, online] = getAll('UrlTile');

    update({ tileLayers: [savedLayer, { ...onlineLayer, isEnabled: false }] });

    expect(getAll('UrlTile')[1] === online).toBe(true);
    expect(online.props).toMatchObject({ offlineMode: true, opacity: 1 });
  });

  it('mounts a saved layer again on Android when it is disabled', () => {
    const { update } = renderMap({}, 'android');
    const [saved] = getAll('UrlTile');

    update({ tileLayers: [{ ...savedLayer, isEnabled: false }, onlineLayer] });

    expect(getAll('UrlTile')[0] === saved).toBe(false);
  });

  it('mounts the layers again after a download', () => {
    const { update } = renderMap();
    const [saved] = getAll('UrlTile');

    update({ savedTileRevision: 1 });

    expect(getAll('UrlTile')[0] === saved).toBe(false);
  });
});

describe('camera', () => {
  it.each([
    ['android', { mapType: 'none', minZoomLevel: 9, maxZoomLevel: 17 }],
    ['ios', { mapType: 'standard', minZoomLevel: 8, maxZoomLevel: 16 }],
  ])('sets the map type and zoom limits on %s', (platform, expected) => {
    renderMap({}, platform);

    expect(getMap().props).toMatchObject(expected);
  });

  it('holds a request until the map is ready', () => {
    const { update } = renderMap();
    update({ cameraRequest: { center: { lat: 35, lon: 138 }, zoom: 12, isAnimated: false } });
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    fireEvent(getMap(), 'mapReady');

    expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitude: 35 }), 0);
  });

  it('reports the region that it asked for as the same camera', () => {
    const { onCameraChange } = renderMap();

    fireEvent(getMap(), 'regionChangeComplete', getMap().props.initialRegion);

    expect(onCameraChange).toHaveBeenCalledWith({ center: ORIGIN, zoom: expect.closeTo(14) });
  });
});

describe('lines', () => {
  it('draws a casing under its line, above the tiles', () => {
    renderMap({ lines: [buildLine('route', { casingColor: 'white' })] });

    expect(getAll('Polyline').map(({ props }) => [props.strokeWidth, props.zIndex])).toEqual([
      [7, 2],
      [4, 3],
    ]);
  });

  it('mounts a line again when one below it changes, and not when one above does', () => {
    const [route, track] = [buildLine('route'), buildLine('track')];
    const { update } = renderMap({ lines: [route, track] });
    const [routeView, trackView] = getAll('Polyline');

    update({ lines: [route, buildLine('track')] });
    expect(getAll('Polyline')[0] === routeView && getAll('Polyline')[1] === trackView).toBe(true);

    update({ lines: [buildLine('route'), track] });
    expect(getAll('Polyline')[1] === trackView).toBe(false);
  });

  it('mounts a dashed line again when it becomes solid', () => {
    const { update } = renderMap({ lines: [buildLine('route', { isDashed: true })] }, 'android');
    const [line] = getAll('Polyline');

    update({ lines: [buildLine('route')] });

    expect(getAll('Polyline')[0] === line).toBe(false);
  });

  it('mounts the lines again when an Android screen regains focus', () => {
    const { update } = renderMap({ lines: [buildLine('route')], isFocused: false }, 'android');
    const [line] = getAll('Polyline');

    update({ isFocused: true });

    expect(getAll('Polyline')[0] === line).toBe(false);
  });
});

describe('markers', () => {
  it('sorts a marker after every tile layer and line', () => {
    renderMap({ lines: [buildLine('route')], markers: [marker] });

    const overlays = [...getAll('UrlTile'), ...getAll('Polyline')];
    expect(getAll('Marker')[0].props.zIndex).toBeGreaterThan(
      Math.max(...overlays.map(({ props }) => props.zIndex)),
    );
  });

  it("expresses the anchor in both platforms' terms", () => {
    renderMap({ markers: [{ ...marker, anchor: { x: 20, y: 20 } }] });

    expect(getAll('Marker')[0].props).toMatchObject({
      anchor: { x: 0.2, y: 0.5 },
      centerOffset: { x: 30, y: 0 },
    });
  });

  it('mounts a marker again when its size changes', () => {
    const { update } = renderMap({ markers: [marker] });
    const [markerView] = getAll('Marker');

    update({ markers: [{ ...marker, size: { width: 48, height: 40 } }] });

    expect(getAll('Marker')[0] === markerView).toBe(false);
  });

  it('tracks view changes only for a moment after each change of appearance', () => {
    const { update } = renderMap({ markers: [marker] });

    act(() => jest.advanceTimersByTime(1000));
    expect(getAll('Marker')[0].props.tracksViewChanges).toBe(false);

    update({ markers: [{ ...marker, appearanceKey: 'selected' }] });
    expect(getAll('Marker')[0].props.tracksViewChanges).toBe(true);
  });

  it.each([
    [true, 'Pin'],
    [false, undefined],
  ])('with a screen reader on: %s, has the title %s', async (isEnabled, title) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);

    renderMap({ markers: [marker] });
    await act(async () => {});

    expect(getAll('Marker')[0].props.title).toBe(title);
  });

  it('does not report a press on a marker as a press on the map', () => {
    const { onPress } = renderMap();

    fireEvent(getMap(), 'press', { nativeEvent: { action: 'marker-press' } });

    expect(onPress).not.toHaveBeenCalled();
  });
});

it('reports a long press with its coordinate', () => {
  const { onLongPress } = renderMap();

  fireEvent(getMap(), 'longPress', {
    nativeEvent: { coordinate: { latitude: 36, longitude: 137 } },
  });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 36, lon: 137 });
});

it('reports no gesture from a map that is not interactive', () => {
  const { onPress } = renderMap({ isInteractive: false, markers: [marker] }, 'android');

  getAll('Marker')[0].props.onPress();

  expect(onPress).not.toHaveBeenCalled();
  for (const name of ['onPanDrag', 'onPress', 'onLongPress']) {
    expect(getMap().props).not.toHaveProperty(name);
  }
});
