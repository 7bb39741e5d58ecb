import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';

// Far from the towns of the other journeys, which share the installation.
const here = { latitude: 46.8765432, longitude: -113.9912345 };
const site = (name, lat, lon) => ({
  id: `marlow-${name}`,
  title: `Marlow ${name}`,
  stage: 'bidding',
  address: `1 ${name} St, Missoula, MT`,
  lat,
  lon,
});
const records = {
  projects: [
    site('Library', 46.92, -114.06),
    site('Clinic', 46.78, -114.08),
    { ...site('Depot', 47.1, -114.2), stage: 'completed' },
    ...Array.from({ length: 55 }, (_, index) => ({
      id: `marlow-school-${index}`,
      title: `Marlow School ${index}`,
      stage: 'design',
      address: '9 Pine St, Hamilton, MT',
    })),
  ],
  companies: [
    {
      id: 'marlow-firm',
      name: 'Marlow Architects',
      type: 'architect',
      address: 'Missoula, MT',
      lat: 46.87,
      lon: -113.86,
    },
  ],
};

test.beforeAll(({ installation }) => installation.load(records));

const pins = (page: Page) => page.getByRole('button', { name: /^(Project|Company|Group): / });
const pin = (page: Page, name: string) => page.getByRole('button', { name });
const card = (page: Page) => page.getByRole('dialog', { name: 'Chosen pin' });
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function lookAt(page: Page, address: string) {
  await page.getByRole('searchbox', { name: 'Address' }).fill(address);
  await page.keyboard.press('Enter');
}

test('without location, a rep types a town and reaches every project around it @phone', async ({
  page,
  context,
  installation,
}) => {
  await context.grantPermissions([]);
  await signIn(page, await installation.addUser(), '/nearby');
  await expect(page.getByRole('searchbox', { name: 'Address' })).toBeFocused();

  await lookAt(page, '40 Library Street, Missoula');
  await expect(page.getByText('Matched Library St, Missoula, MT')).toBeVisible();

  await lookAt(page, 'Missoula');
  await expect(page.getByText('Matched Missoula, MT')).toBeVisible();
  await expect(pins(page)).toHaveCount(3);
  await pin(page, 'Project: Marlow Library').click();
  await expect(card(page).getByRole('link', { name: 'Directions' })).toHaveAttribute(
    'href',
    /destination=46\.92%2C-114\.06$/,
  );
  await expectAccessible(page);

  await press(page, '25 mi');
  await expect(card(page)).toBeHidden();
  await expect(page.getByRole('status', { name: 'On the map' })).toContainText('3 projects');
  await press(page, 'List');
  await expect(page.getByRole('region', { name: 'Nearest first' }).getByRole('link')).toHaveText([
    /Library/,
    /Architects/,
    /Clinic/,
    /Depot/,
  ]);
  await page.getByRole('checkbox', { name: 'Active only' }).click();
  await expect(page.getByRole('region', { name: 'Nearest first' }).getByRole('link')).toHaveText([
    /Library/,
    /Architects/,
    /Clinic/,
  ]);
  await press(page, 'Map');

  await lookAt(page, 'Hamilton');
  await press(page, 'Hamilton, MT');
  await pin(page, 'Group: 55 projects').click();
  await expect(card(page).getByRole('link')).toHaveCount(50);
  await press(page, 'Show more');
  await expect(card(page).getByRole('link')).toHaveCount(55);
  await card(page).getByRole('link').last().click();
  await expect(page.getByText('Approximate location, by town')).toBeVisible();
  await expect(page.getByRole('figure', { name: /^Map of 9 Pine St/ })).toContainText('GeoNames');
  await expect(page.getByRole('link', { name: 'Directions' })).toHaveAttribute(
    'href',
    /destination=9%20Pine%20St%2C%20Hamilton%2C%20MT$/,
  );

  await page.goBack();
  await context.setOffline(true);
  await expect(
    page.getByText('Offline — showing saved data').filter({ visible: true }),
  ).toBeVisible();
  await expect(pins(page)).toHaveCount(0);
});

test.describe('with location allowed', () => {
  test.use({ geolocation: here, permissions: ['geolocation'], colorScheme: 'dark' });

  test('the map works by keyboard, and the position is in no address @desktop', async ({
    page,
    context,
    installation,
  }) => {
    const addresses = [];
    context.on('request', (request) => addresses.push(request.url()));
    page.on('framenavigated', (frame) => addresses.push(frame.url()));
    await signIn(page, await installation.addUser(), '/nearby');

    await expect(pins(page)).toHaveCount(3);
    await expect(page.getByRole('region', { name: 'Nearest first' }).getByRole('link')).toHaveCount(
      3,
    );
    await pin(page, 'Company: Marlow Architects').press('Enter');
    await expect(card(page)).toBeFocused();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(pin(page, 'Company: Marlow Architects')).toBeFocused();

    await page.goto('/search?q=marlow');
    await press(page, 'Map');
    await expect(page.getByRole('status', { name: 'On the map' })).toContainText('58 projects');
    await press(page, 'Filters');
    await press(page, 'Near me');
    await press(page, 'Show 3 projects');
    await expect(page).toHaveURL(/near=me/);
    await expect(pins(page)).toHaveCount(3);
    await expect(page.getByRole('region', { name: 'Results' }).getByRole('link')).toHaveText([
      /Library/,
      /Clinic/,
      /Depot/,
    ]);

    const stored = JSON.stringify(await context.storageState({ indexedDB: true }));
    expect([stored, ...addresses].join()).not.toMatch(/46\.8765|113\.9912/);
    expect(addresses.filter((url) => !url.startsWith(installation.url))).toEqual([]);
  });
});

test("the phones' map page runs from a file, and falls back when its style does not load @phone", async ({
  page,
  installation,
}) => {
  await page.addInitScript(() => {
    window.told = [];
    window.ReactNativeWebView = { postMessage: (text) => window.told.push(JSON.parse(text)) };
    const started = new Promise((resolve) => (window.startWorker = resolve));
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...message) {
      void started.then(() => postMessage.apply(this, message));
    };
  });
  const lastTold = () => page.evaluate(() => window.told.at(-1));
  const send = (scene) =>
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(scene),
    );
  await page.goto(pathToFileURL(join(process.cwd(), '../app/generated/map.html')).href);
  await expect.poll(lastTold).toEqual({ type: 'ready' });

  const centre = { lat: 40, lon: -140 };
  const tokens = ['ground', 'rule', 'edge', 'ink', 'quietInk', 'accent', 'info', 'shore'];
  const label = '<img src=x> & Sons';
  await send({
    camera: { centre, zoom: 9 },
    pins: [{ ...centre, key: 'a', kind: 'company', label, text: '', isSelected: false }],
    colors: {
      ...Object.fromEntries(tokens.map((token) => [token, '#000000'])),
      land: '#00ff00',
      water: '#0000ff',
    },
    styleUrl: `${installation.url}/api/no-such-style.json`,
  });
  await expect.poll(lastTold).toMatchObject({ type: 'moved', viewport: { zoom: 9 } });
  await pin(page, label).tap();
  await expect.poll(lastTold).toEqual({ type: 'pressed', key: 'a' });

  async function colourOfCorner() {
    const picture = await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
    return page.evaluate(
      async (bytes) => {
        const canvas = new OffscreenCanvas(1, 1).getContext('2d');
        canvas.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
        return [...canvas.getImageData(0, 0, 1, 1).data];
      },
      [...picture],
    );
  }
  // Until the outlines are ready all is land, so that no pin stands in a sea.
  await expect.poll(colourOfCorner).toEqual([0, 255, 0, 255]);
  // The sea is drawn only if the worker runs, which is what a page without an origin can break.
  await page.evaluate(() => window.startWorker());
  await expect.poll(colourOfCorner).toEqual([0, 0, 255, 255]);
});
