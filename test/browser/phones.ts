import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

export type Phones = ReturnType<typeof lendPhones>;
export type Loan = { context: BrowserContext; giveBack: () => Promise<void> };
type Stored = Record<string, string>;

interface Phone {
  context: BrowserContext;
  /** An idle page of the server's, which keeps the process alive and reaches the storage. */
  keeper: Page;
  isAltered: boolean;
}

/** Wiping a phone would not undo these. */
const ALTER_CONTEXT = /^(addInitScript|expose|route|set(?!Offline|Geolocation))/;
const ALTER_CLOCK = /^(?!constructor)/;

/**
 * Lends browser contexts. Compiling the app is most of the cost of opening it, and a context's process keeps what it
 * has compiled, so a phone of the usual kind is wiped and lent again. Any other is used once.
 */
export function lendPhones(browser: Browser, origin: string) {
  const spares: Phone[] = [];

  async function newPhone(): Promise<Phone> {
    const context = await browser.newContext();
    const phone = { context, keeper: await context.newPage(), isAltered: false };
    await phone.keeper.goto(`${origin}/health`);
    onCall(context, ALTER_CONTEXT, () => (phone.isAltered = true));
    onCall(context.clock, ALTER_CLOCK, () => (phone.isAltered = true));
    return phone;
  }

  async function wipe({ context, keeper }: Phone) {
    for (const page of context.pages()) if (page !== keeper) await page.close();
    await Promise.all([context.setOffline(false), context.clearPermissions(), context.setGeolocation(null)]);
    const devTools = await context.newCDPSession(keeper);
    await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await devTools.detach();
  }

  async function lendUsual(stored: Stored): Promise<Loan> {
    const phone = spares.pop() ?? (await newPhone());
    await phone.keeper.evaluate((items) => {
      localStorage.clear();
      Object.assign(localStorage, items);
    }, stored);
    return {
      context: phone.context,
      async giveBack() {
        if (phone.isAltered) return phone.context.close();
        await wipe(phone);
        spares.push(phone);
      },
    };
  }

  async function lendSpecial(stored: Stored, device: BrowserContextOptions): Promise<Loan> {
    const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
    const context = await browser.newContext({
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
      ...device,
    });
    return { context, giveBack: () => context.close() };
  }

  return (stored: Stored, device: BrowserContextOptions = {}) =>
    Object.keys(device).length > 0 ? lendSpecial(stored, device) : lendUsual(stored);
}

function onCall(target: any, methods: RegExp, listener: () => void) {
  for (const name of Object.getOwnPropertyNames(Object.getPrototypeOf(target))) {
    if (!methods.test(name)) continue;
    const method = target[name].bind(target);
    target[name] = (...args: unknown[]) => {
      listener();
      return method(...args);
    };
  }
}
