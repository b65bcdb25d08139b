/** A file's name may have 255 bytes, and a letter outside ASCII takes up to four. */
const MOST_LETTERS = {ascii: 60, other: 20};

function slug(text: string): string {
  const words = (text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join('-');
  const most = MOST_LETTERS[/^[\w-]*$/.test(words) ? 'ascii' : 'other'];
  return [...words].slice(0, most).join('');
}

/** "Noor-General-Store_Bilal_2026-12-01-to-2026-12-31", valid on any phone whatever was typed. */
export function safeFileName(...parts: [string, string, string]): string {
  return parts.map(slug).filter(Boolean).join('_');
}

export function pdfName(shop: string, subject: string, when: string): string {
  return `${safeFileName(shop, subject, when)}.pdf`;
}
