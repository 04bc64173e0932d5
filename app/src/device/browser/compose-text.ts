import type { ComposeText } from '../share';

export const browserComposeText: ComposeText = async (digits, body) => {
  // RFC 5724 has "?". Apple documents no body at all, but its devices are known to read one after "&".
  const separator = /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? '&' : '?';
  window.open(`sms:${digits}${separator}body=${encodeURIComponent(body)}`, '_self');
};
