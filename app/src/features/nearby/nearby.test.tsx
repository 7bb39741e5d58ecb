import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { expectPath, launchSignedIn, tap, type } from '../../testing/app';
import { location } from '../../testing/location';
import { mapPage } from '../../testing/map-page';
import { withServer } from '../../testing/server';

const server = withServer();

const library = {
  id: 'library',
  title: 'Marlow Library',
  stage: 'bidding',
  address: 'Missoula, MT',
  lat: 46.92,
  lon: -114.06,
};
beforeAll(() => server.load({ projects: [library] }));

test("the map is centred on the phone, and a pin's card leads to its project", async () => {
  location.position = { latitude: 46.87, longitude: -113.99 };
  await launchSignedIn(await server.addUser(), '/nearby');

  const map = await mapPage();
  expect(map.scene().circle).toEqual({
    centre: { lat: 46.87, lon: -113.99 },
    radiusMeters: 16_093.44,
  });
  await waitFor(() => expect(map.scene().pins).toHaveLength(1));
  await map.press('Project: Marlow Library, 4.8 mi');
  await tap(/Marlow Library/, 'link');
  await expectPath('/projects/library');
});

test('when location is refused, a typed town is the centre', async () => {
  await launchSignedIn(await server.addUser(), '/nearby');
  await screen.findByText(/Location is turned off/);

  await type('Address', 'Missoula');
  await fireEventAsync(screen.getByLabelText('Address'), 'submitEditing');
  const map = await mapPage();
  await waitFor(() => expect(map.scene().pins).toMatchObject([{ key: 'project:library' }]));
  expect(location.timesAsked).toBe(1);
});
