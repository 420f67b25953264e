import { getServices } from '../../infrastructure/services';

const SLUG_PATTERN = /^[0-9A-HJKMNP-TV-Z]{10}$/;

export function buildMemorialLink(qrSlug: string): string {
  return `${getServices().appOrigin}/m/${qrSlug}`;
}

/** Groups the slug as it is engraved. */
export function formatSlug(qrSlug: string): string {
  return `${qrSlug.slice(0, 5)} ${qrSlug.slice(5)}`;
}

/** Returns the slug in `text`, ignoring case, spaces, hyphens and confusable letters. */
export function parseSlug(text: string): string | null {
  const slug = text
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SLUG_PATTERN.test(slug) ? slug : null;
}

/** Returns the slug of a link to `/m/<slug>` on the app's own origin, otherwise null. */
export function parseMemorialLink(link: string): string | null {
  let url: URL;
  try {
    url = new URL(link.trim().toLowerCase());
  } catch {
    return null;
  }
  if (url.origin !== new URL(getServices().appOrigin).origin) return null;
  return parseSlug(/^\/m\/([^/]+)\/?$/.exec(url.pathname)?.[1] ?? '');
}

/** Accepts a slug, or a link with or without its scheme. */
export function parseTypedCode(text: string): string | null {
  const { protocol } = new URL(getServices().appOrigin);
  return (
    parseSlug(text) ?? parseMemorialLink(text) ?? parseMemorialLink(`${protocol}//${text.trim()}`)
  );
}
