/** Only a failing check waits this long. */
export const PATIENCE_MS = 30_000;

export type Name = string | RegExp;

export interface Launch {
  /** Where the app opens. Today by default. */
  path?: string;
  /** The socket never connects, so the app learns only what it asks for. */
  withoutSocket?: boolean;
}

/**
 * The app on one device. Actions wait for their control, which they find by its accessible name.
 * Readings answer at once, so a check repeats them with `eventually`.
 */
export interface Driver {
  /** Starts the app on a new device, which allows notifications and refuses its location. */
  launch(options: Launch): Promise<void>;
  /** Ends the app, and starts it again with whatever it has stored. */
  relaunch(path: string): Promise<void>;
  /** Switches to another app, and back once `meanwhile` is done. */
  inBackground(meanwhile: () => Promise<unknown>): Promise<void>;
  turnOnAirplaneMode(): Promise<void>;

  /** `within` names a list or another region. */
  tap(name: Name, within?: string): Promise<void>;
  type(label: string, text: string): Promise<void>;
  pressEnter(label: string): Promise<void>;

  /** All the text of the screen in front. */
  text(): Promise<string>;
  /** The text of each link or button in the named region, or on the whole screen. */
  rows(within?: string): Promise<string[]>;
  /** The label of each pin on the map. */
  pins(): Promise<string[]>;
  /** The page that the viewer shows of this document, and the text on it. */
  viewedPage(title: string): Promise<{ number: number; text: string }>;
  notifications(): Promise<{ title: string; body: string }[]>;
  /** Each number that the dialer was given. */
  dialled(): Promise<string[]>;
  /** The path of each request that the app has tried. */
  requests(): Promise<string[]>;
}
