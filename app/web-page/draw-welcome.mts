import type { Script } from 'node:vm';
import { MINUTE } from '@tradesman/contract/rules/durations';
import type { Language } from '@tradesman/contract/text/language';
import { JSDOM, VirtualConsole } from 'jsdom';

export interface Drawing {
  markup: string;
  styles: string;
}

/** Runs the built entry and copies the Welcome that it draws, so that the copy cannot differ from the screen. */
export async function drawWelcome(entry: Script[], language: Language, theme: string): Promise<Drawing> {
  const virtualConsole = new VirtualConsole();
  // It fetches nothing: the address only tells the router which screen to show.
  const page = new JSDOM('<div id="root"></div>', {
    url: 'https://app.invalid/app/welcome',
    runScripts: 'outside-only',
    pretendToBeVisual: true,
    virtualConsole,
  });
  const { window } = page;
  const { document } = window;
  Object.defineProperty(window.navigator, 'languages', { value: [language] });
  // jsdom has no layout, and so lacks these two.
  Object.assign(window, {
    matchMedia: (query: string) => ({
      matches: query.includes(theme),
      addListener() {},
      removeListener() {},
    }),
    ResizeObserver: class {
      observe(): void {}
      unobserve(): void {}
      disconnect(): void {}
    },
  });

  try {
    const screen = await new Promise<Element>((resolve, reject) => {
      virtualConsole.on('error', reject).on('jsdomError', reject);
      window.setTimeout(() => reject(new Error('The entry did not draw Welcome.')), 2 * MINUTE);
      new window.MutationObserver(() => {
        const drawn = document.querySelector('h1')?.closest('main');
        if (drawn) resolve(drawn);
      }).observe(document, { childList: true, subtree: true });
      for (const script of entry) script.runInContext(page.getInternalVMContext());
    });
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    return { markup: screen.outerHTML, styles: rules.map((rule) => rule.cssText).join('') };
  } finally {
    window.close();
  }
}
