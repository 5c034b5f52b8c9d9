import {join} from 'node:path';
import {
  expect,
  type BrowserContext,
  type FrameLocator,
  type Page,
} from '@playwright/test';
import type {Day, Language, SignUp} from '@village-walk/core';
import {
  deviceKey,
  freshDevice,
  keyPrefix,
  type Device,
} from '../../app/web/device';
import type {RunningServer} from '../../server/src/testing/command';
import {today} from './calendar';

const PREVIEW_FOLDER = join(__dirname, '../../dist/preview');
const DEVICE_KEY = deviceKey('1');
const TOKEN_KEY = `${keyPrefix('1')}keychain`;

export interface PhoneOptions extends Partial<Device> {
  language?: Language;
  width?: number;
  height?: number;
}

/** Makes an account through the API. */
export async function addWalker(
  server: RunningServer,
  profile: Partial<SignUp> = {},
) {
  const {body} = await server.call('POST', '/users', {
    nickname: 'Hanako',
    birthYear: 1980,
    sex: 'female',
    heightCm: 170,
    areaId: null,
    ...profile,
  });
  expect(body).toHaveProperty('token');
  return {
    userId: body.userId as string,
    token: body.token as string,
    call: server.withToken(body.token),
  };
}

/** The app as the preview frames it, with the test in place of the panel. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly server: RunningServer,
    readonly screen: Page | FrameLocator = page,
  ) {}

  static async open(
    context: BrowserContext,
    server: RunningServer,
    device: Partial<Device>,
  ) {
    // `serve` has no preview, so its files are supplied here.
    await context.route(`${server.url}/app/**`, route =>
      route.fulfill({
        path: join(
          PREVIEW_FOLDER,
          new URL(route.request().url()).pathname.replace('/app/', ''),
        ),
      }),
    );
    const page = await context.newPage();
    await page.addInitScript(
      ([key, value]) =>
        localStorage.getItem(key) ?? localStorage.setItem(key, value),
      [DEVICE_KEY, JSON.stringify({...freshDevice(today()), ...device})],
    );
    await page.goto(`${server.url}/app/phone.html`);
    return new Phone(page, server);
  }

  /** Skips onboarding: the app finds a new account's token, as after a reinstall. */
  async signUp(profile?: Partial<SignUp>) {
    const walker = await addWalker(this.server, profile);
    await this.putInKeychain(walker.token);
    await this.restart();
    await expect(this.screen.getByRole('tablist')).toBeVisible();
    return walker;
  }

  putInKeychain(token: string) {
    return this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [TOKEN_KEY, token],
    );
  }

  /** What the server answers this phone's account. */
  async askServer(path: string) {
    const token = await this.page.evaluate(key => localStorage[key], TOKEN_KEY);
    return (await this.server.withToken(token)('GET', path)).body;
  }

  async restart() {
    await this.page.reload();
  }

  /** Changes the phone as the panel does. `steps` keeps the days that it does not name. */
  set(changes: Partial<Device>) {
    return this.page.evaluate(
      ([key, wanted]) => {
        const device = JSON.parse(localStorage.getItem(key)!);
        const newValue = JSON.stringify({
          ...device,
          ...wanted,
          steps: {...device.steps, ...wanted.steps},
        });
        localStorage.setItem(key, newValue);
        dispatchEvent(new StorageEvent('storage', {key, newValue}));
      },
      [DEVICE_KEY, changes] as const,
    );
  }

  setSteps(steps: number, day: Day = today()) {
    return this.set({steps: {[day]: steps}});
  }

  /** Playwright's own clock breaks the subclass of Date that day maths uses. */
  async setClock(instant: number) {
    const script = `Date.now = () => ${instant}`;
    await this.page.addInitScript(script);
    await this.page.evaluate(script);
  }

  get alerts() {
    return this.screen.getByRole('alert');
  }

  button(name: string | RegExp) {
    return this.screen.getByRole('button', {name, exact: true});
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  /** Taps a button, and gives the text that it hands to the share sheet. */
  async share(name: string) {
    const sheet = this.page.waitForEvent('dialog').then(async dialog => {
      await dialog.dismiss();
      return dialog.message();
    });
    await this.tap(name);
    return sheet;
  }

  openTab(name: string) {
    return this.screen.getByRole('tab', {name, exact: true}).click();
  }

  choose(name: string) {
    return this.screen.getByRole('radio', {name, exact: true}).click();
  }

  field(name: string) {
    return this.screen
      .getByRole('textbox', {name})
      .or(this.screen.getByRole('combobox', {name}));
  }

  /** Text on the screen in front; those behind it stay in the page. */
  text(text: string | RegExp) {
    return this.screen
      .getByText(text, {exact: true})
      .and(this.screen.locator(':visible:not([aria-hidden="true"] *)'));
  }
}
