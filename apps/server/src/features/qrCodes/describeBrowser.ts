import Bowser from 'bowser';

// The parser's fallback patterns backtrack on long input.
const MAX_USER_AGENT_LENGTH = 256;
const UNKNOWN_BROWSER_NAME = 'Browser';

const knownBrowserNames = new Set(Object.values(Bowser.BROWSER_MAP));

/** Returns a label such as "Firefox (Windows)". It consists of known names, so the caller cannot put text on the phone. */
export function describeBrowser(userAgent: string | undefined): string {
  if (!userAgent) return UNKNOWN_BROWSER_NAME;
  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  const browserName = browser.name && knownBrowserNames.has(browser.name) ? browser.name : UNKNOWN_BROWSER_NAME;
  return os.name ? `${browserName} (${os.name})` : browserName;
}
