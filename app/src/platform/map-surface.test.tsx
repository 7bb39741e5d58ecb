import Mapbox from '@rnmapbox/maps';
import { configure, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { MapSurface } from './map-surface';

// The library's components are thin covers over native views.
jest.mock('@rnmapbox/maps', () => {
  const { createElement } = jest.requireActual('react');
  const views = 'MapView Camera MarkerView ShapeSource FillLayer LineLayer CircleLayer'.split(' ');
  const view = (testID) => (props) => createElement('View', { ...props, testID });
  return {
    __esModule: true,
    default: { StyleURL: {}, setAccessToken: async () => '', setTelemetryEnabled: jest.fn() },
    ...Object.fromEntries(views.map((name) => [name, view(name)])),
  };
});

configure({ asyncUtilTimeout: 30_000 });
NativeModules.RNMBXModule = {};

const onEvent = jest.fn();
const bend = { lat: 44.06, lon: -121.31 };
const pin = { ...bend, key: 'project:hall', kind: 'project', label: 'Hall', text: '' };
const scene = { camera: { centre: bend, zoom: 10 }, pins: [pin], colors: {} };

async function drawMap() {
  await renderAsync(<MapSurface scene={scene} mapboxToken="pk.test" onEvent={onEvent} />);
  return screen.findByTestId('MapView');
}

test('Mapbox keeps its credits, and sends no telemetry', async () => {
  expect((await drawMap()).props).toMatchObject({ logoEnabled: true, attributionEnabled: true });
  expect(Mapbox.setTelemetryEnabled).toHaveBeenLastCalledWith(false);
});

test('coordinates go to Mapbox and come back longitude first', async () => {
  const map = await drawMap();
  const center = [-121.31, 44.06];
  expect(screen.getByTestId('MarkerView').props.coordinate).toEqual(center);
  expect(screen.getByTestId('Camera').props.defaultSettings.centerCoordinate).toEqual(center);

  const bounds = { sw: [-122, 44], ne: [-121, 45] };
  await fireEventAsync(map, 'mapIdle', { properties: { bounds, center, zoom: 10 } });

  const { centre, viewport } = onEvent.mock.lastCall[0];
  expect(centre).toEqual({ lat: expect.closeTo(44.06), lon: expect.closeTo(-121.31) });
  expect(viewport).toMatchObject({ west: -122, south: 44, east: -121, north: 45 });
});

test('when Mapbox does not load, the bundled map takes its place', async () => {
  await fireEventAsync(await drawMap(), 'mapLoadingError');

  expect((await screen.findByLabelText('Map')).props.source.uri).toMatch(/^file:/);
  expect(screen.queryByTestId('MapView')).toBeNull();
});
