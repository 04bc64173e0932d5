// What a browser needs to add the app to the home screen.
import { COLORS } from '@tradesman/contract/look/tokens';

export function manifestOf(appName: string): object {
  return {
    name: appName,
    id: '/app/',
    start_url: '/app/',
    scope: '/app/',
    display: 'standalone',
    background_color: COLORS.light.page,
    theme_color: COLORS.light.page,
    icons: [
      { src: 'icons/badge-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icons/badge-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icons/maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  };
}

export const HOME_SCREEN_TAGS = [
  '<link rel="manifest" href="/app/manifest.webmanifest">',
  '<link rel="apple-touch-icon" href="/app/icons/apple-touch-180.png">',
  '<meta name="mobile-web-app-capable" content="yes">',
  '<meta name="apple-mobile-web-app-capable" content="yes">',
  '<meta name="apple-mobile-web-app-status-bar-style" content="default">',
  ...Object.entries(COLORS).map(
    ([theme, { page }]) =>
      `<meta name="theme-color" media="(prefers-color-scheme: ${theme})" content="${page}">`,
  ),
].join('');
