// An error's text can quote whatever the code was handling. So a report keeps only the parts known to name code alone.
// The app does this before it stores a report, and the server again, since it cannot know what sent one.

interface ErrorDetails {
  type: string;
  message: string;
  stack: string;
  /** The route's pattern: `/booking/[id]`. */
  screen: string;
}

const NAME = String.raw`[a-z_$][\w$.]{0,60}`;
const NAMES_ONLY_CODE = new RegExp(
  `^(${[
    String.raw`Cannot (read|set) properties of (undefined|null)( \((reading|setting) '${NAME}'\))?`,
    `Cannot (read|set|destructure) property '${NAME}'( of (undefined|null))?`,
    String.raw`(undefined|null) is not an object( \(evaluating '${NAME}'\))?`,
    `can't access property "${NAME}"`,
    `${NAME} is (not (a function|a constructor|iterable|defined)|undefined|null)`,
    String.raw`Property '\w{1,60}' doesn't exist`,
    String.raw`Minified React error #\d{1,4}`,
    'Maximum (update depth|call stack size) exceeded',
    'Rendered (more|fewer) hooks',
    'Text strings must be rendered within a <Text> component',
    'Invalid time value',
  ].join('|')})`,
);

const MAX_FRAMES = 12;
// `at save (https://host/index.js:1:234)` in Chromium and Hermes, and `save@https://host/index.js:1:234` elsewhere.
const FRAME_FUNCTION = /^\s*(?:at (?:async |new )?([\w$.]{1,60}) \(|([\w$.]{1,60})@)/;
const FRAME_PLACE = /([\w.-]{1,80}\.(?:m?js|tsx?|(?:js)?bundle))(?:[?/]\S*)?(:\d{1,7}:\d{1,9})\)?$/;

export function withoutPersonalData({ type, message, stack, screen }: ErrorDetails): ErrorDetails {
  return {
    type: /^[A-Za-z]{0,30}Error$/.test(type) ? type : 'Error',
    message: NAMES_ONLY_CODE.exec(message)?.[0] ?? '',
    stack: stack.split('\n', 100).flatMap(bareFrame).slice(0, MAX_FRAMES).join('\n'),
    screen: /^\/[a-zA-Z/[\]+-]{0,80}$/.test(screen) ? screen : '',
  };
}

function bareFrame(line: string): string[] {
  const [, file, position] = FRAME_PLACE.exec(line.slice(-400)) ?? [];
  const [, called, calledElsewhere] = FRAME_FUNCTION.exec(line) ?? [];
  return file ? [`at ${called ?? calledElsewhere ?? 'anonymous'} (${file}${position})`] : [];
}
