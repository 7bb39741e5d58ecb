import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createReadStream, writeFileSync } from 'node:fs';
import { load } from 'cheerio';
import { by, device, element, web } from 'detox';
import type { Driver } from '../acceptance/checks/driver';
import { readPins, readViewedPage } from '../acceptance/checks/in-page';
import { eventually, isNamed } from '../acceptance/checks/steps';
import type { Relay } from './relay';

const screen = async () => load(await device.generateViewHierarchyXml(), { xml: true });
const inWebView = (label, read) =>
  web(by.label(label)).element(by.web.tag('body')).runScript(read.toString());

/** React Native labels a control that has no label of its own with the texts inside it. */
async function labels(within?: string): Promise<string[]> {
  const $ = await screen();
  const region = within ? $(`[label="${within}"]`).last() : $.root();
  const controls = region
    .find('[label][visibility="visible"]')
    .filter((_, view) => $(view).find('[label]').length === $(view).find('[label][text]').length)
    .not('[text]');
  return controls.toArray().map((view) => view.attribs.label);
}

async function ask(question: string) {
  writeFileSync('/dev/tty', question);
  const terminal = createReadStream('/dev/tty', 'utf8');
  const [answer] = await once(terminal, 'data');
  terminal.destroy();
  return answer;
}

export function detoxDriver(relay: Relay): Driver {
  const field = (label) =>
    element(
      by
        .label(label)
        .and(by.type(device.getPlatform() === 'ios' ? 'UITextField' : 'android.widget.EditText')),
    );

  const start = (path, options = {}) =>
    device.launchApp({
      newInstance: true,
      url: `leads://${path}`,
      // The app's socket and timers never fall idle, so the checks do their own waiting.
      launchArgs: { detoxEnableSynchronization: 0 },
      ...options,
    });

  return {
    async launch({ path = '/', withoutSocket = false }) {
      await device.terminateApp();
      await device.clearKeychain();
      relay.reset({ blocksSockets: withoutSocket });
      await start(path, { delete: true, permissions: { notifications: 'YES', location: 'never' } });
    },
    relaunch: start,
    async inBackground(meanwhile) {
      await device.sendToHome();
      await meanwhile();
      await device.launchApp({ newInstance: false });
    },
    // A simulator has no airplane mode. The app counts a server that it cannot reach as offline.
    turnOnAirplaneMode: async () => relay.cut(),

    tap: (name, within) =>
      eventually(async () => {
        const label = (await labels(within)).find((each) => isNamed(each, name));
        assert.ok(label, `No control is named ${name}`);
        const matcher = within ? by.label(label).withAncestor(by.label(within)) : by.label(label);
        await element(matcher).atIndex(0).tap();
      }),
    type: (label, text) => eventually(() => field(label).replaceText(text)),
    pressEnter: (label) => field(label).tapReturnKey(),

    async text() {
      const views = (await screen())('[visibility="visible"]').toArray();
      return views.map(({ attribs }) => attribs.text ?? attribs.label ?? '').join('\n');
    },
    rows: labels,
    pins: () => inWebView('Map', readPins),
    viewedPage: (title) => inWebView(title, readViewedPage),
    // Detox sees only into the app: neither the tray nor the dialer.
    notifications: async () => relay.state.pushes,
    dialled: async () => [(await ask('Which number is in the dialer? ')).replace(/\D/g, '')],
    requests: async () => relay.state.requests,
  };
}
