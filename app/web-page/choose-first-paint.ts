// The page holds this as its one inline script, which runs before anything is painted.
import { pickLanguage } from '@tradesman/contract/text/language';
import { TOKEN_KEY } from '../src/data/stored-account';

const page = document.documentElement;
page.lang = pickLanguage(navigator.languages);
if (!['/app/', '/app/welcome'].includes(location.pathname) || localStorage.getItem(TOKEN_KEY))
  page.classList.add('past-welcome');
