import type { Driver } from '@leads/acceptance/checks/driver';
import { isNamed } from '@leads/acceptance/checks/steps';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp, type } from './app';
import { setAppState } from './app-state';
import { mapPage } from './map-page';
import { network, setAirplaneMode } from './network';
import { tray } from './notifications';
import { newPhone } from './phone';
import { viewedPage } from './viewer';

const CONTROL = /^(button|link|checkbox)$/;

const textOf = (node): string =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');
const nameOf = (control) =>
  control.props['aria-label'] ?? control.props.accessibilityLabel ?? textOf(control);
const controls = (region?: string) =>
  (region ? within(screen.getByLabelText(region)) : screen).queryAllByRole(CONTROL);

export function phoneDriver(): Driver {
  const openURL = jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  let app;
  let map;

  return {
    async launch({ path, withoutSocket = false }) {
      await app?.unmountAsync();
      await newPhone();
      tray.permission = 'granted';
      network.blocksSockets = withoutSocket;
      app = await launchApp(path);
    },
    async relaunch(path) {
      await app.unmountAsync();
      app = await launchApp(path);
    },
    async inBackground(meanwhile) {
      await act(async () => setAppState('background'));
      await meanwhile();
      await act(async () => setAppState('active'));
    },
    turnOnAirplaneMode: () => act(async () => setAirplaneMode(true)),

    async tap(name, region) {
      const control = await waitFor(() => {
        const found = controls(region).filter((each) => isNamed(nameOf(each), name));
        if (found.length !== 1) throw new Error(`${found.length} controls are named ${name}`);
        expect(found[0]).toBeEnabled();
        return found[0];
      });
      await fireEventAsync.press(control);
    },
    type,
    pressEnter: (label) => fireEventAsync(screen.getByLabelText(label), 'submitEditing'),

    text: async () => screen.queryAllByText(/./).map(textOf).join('\n'),
    rows: async (region) => controls(region).map(textOf),
    async pins() {
      map ??= await mapPage();
      return map.scene().pins.map(({ label }) => label);
    },
    viewedPage,
    notifications: async () => tray.shown,
    dialled: async () => openURL.mock.calls.flatMap(([url]) => /^tel:(.*)/.exec(url)?.[1] ?? []),
    requests: async () => network.requests,
  };
}
