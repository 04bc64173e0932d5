import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Script } from 'node:vm';
import { COLORS, space, TYPE } from '@tradesman/contract/look/tokens';
import { LANGUAGES, type Translated } from '@tradesman/contract/text/language';
import { buildSync } from 'esbuild';
import { drawWelcome } from './draw-welcome.mjs';

const THEMES = Object.entries(COLORS);

const NEEDS_SCRIPTS: Translated = {
  en: 'Turn on JavaScript to use this app.',
  fr: 'Activez JavaScript pour utiliser cette application.',
};

/** What covers the page until the app has a screen: Welcome for a newcomer, and the phones' splash for anyone else. */
export async function firstPaint(
  appName: string,
  entryFiles: string[],
): Promise<{ head: string; body: string }> {
  const entry = entryFiles.map((filename) => new Script(readFileSync(filename, 'utf8'), { filename }));
  const welcomes: string[] = [];
  for (const language of LANGUAGES) {
    for (const [theme] of THEMES) {
      const { markup, styles } = await drawWelcome(entry, language, theme);
      // A shadow root keeps the copy's styles apart from the app's, which have the same names.
      welcomes.push(`<div class="welcome ${theme}" lang="${language}" inert><template shadowrootmode="closed">
        <style>${styles} button { opacity: 0.45 !important }</style>${markup}</template></div>`);
    }
  }
  const notes = LANGUAGES.map((language) => `<p lang="${language}">${NEEDS_SCRIPTS[language]}</p>`);
  return {
    head: `<style>${coverStyles(appName)}</style><script>${chooser()}</script>`,
    body: `<div id="first-paint"><div class="splash"></div>${welcomes.join('')}<noscript>${notes.join('')}</noscript></div>`,
  };
}

function chooser(): string {
  const source = fileURLToPath(new URL('choose-first-paint.ts', import.meta.url));
  const { outputFiles } = buildSync({ entryPoints: [source], bundle: true, minify: true, write: false });
  return outputFiles.map(({ text }) => text.trim()).join('');
}

function coverStyles(appName: string): string {
  const byTheme = THEMES.map(
    ([theme, { page, primary }]) => `@media (prefers-color-scheme: ${theme}) {
      body, #first-paint { background: ${page} }
      #first-paint { color: ${primary} }
      #first-paint .welcome:not(.${theme}) { display: none }
    }`,
  );
  const byLanguage = LANGUAGES.map(
    (language) => `#first-paint:lang(${language}) .welcome:not(:lang(${language})) { display: none }`,
  );
  const insets = ['top', 'right', 'bottom', 'left'].map((edge) => `env(safe-area-inset-${edge})`);
  return `
    #first-paint {
      position: fixed; inset: 0; z-index: 1; display: flex; flex-direction: column; padding: ${insets.join(' ')};
      font: ${TYPE.heading.fontWeight} ${TYPE.heading.fontSize}px system-ui, sans-serif; text-align: center;
    }
    #first-paint .welcome { display: flex; flex: 1; min-height: 0 }
    #first-paint .splash { margin: auto; padding-top: ${space(28)}px; background: url(/app/icons/badge-192.png) top / ${space(24)}px no-repeat }
    #first-paint .splash::after { content: ${JSON.stringify(appName)} }
    .past-welcome #first-paint .welcome, html:not(.past-welcome) #first-paint .splash { display: none }
    ${[...byTheme, ...byLanguage].join('')}
    @media (scripting: enabled) and (prefers-reduced-motion: no-preference) {
      #first-paint::after {
        content: ''; position: absolute; inset: 0 0 auto; height: 3px; background: currentColor;
        transform-origin: left; animation: first-paint-progress 8s 0.3s cubic-bezier(0.1, 0.7, 0.2, 1) both;
      }
    }
    @keyframes first-paint-progress { from { transform: scaleX(0) } to { transform: scaleX(0.95) } }`;
}
