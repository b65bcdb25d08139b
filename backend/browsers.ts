import type {LinkedDesktop} from '@domain/desktopSessions';

// In order: Edge's header also says Chrome, Chrome's says Safari, and Android's says Linux.
const BROWSERS = {
  Edge: /Edg\w*\//,
  Opera: /OPR\//,
  Firefox: /Firefox\/|FxiOS\//,
  Chrome: /Chrome\/|CriOS\//,
  Safari: /Safari\//,
};
const SYSTEMS = {
  Windows: /Windows/,
  Android: /Android/,
  iOS: /iPhone|iPad/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** Only names from these lists, so that a stranger's header can put no words on a shop's phone. */
export function browserOf(
  userAgent: string,
): Pick<LinkedDesktop, 'browser' | 'system'> {
  const firstIn = (signs: Record<string, RegExp>): string | null =>
    Object.keys(signs).find(name => signs[name].test(userAgent)) ?? null;
  return {browser: firstIn(BROWSERS), system: firstIn(SYSTEMS)};
}
