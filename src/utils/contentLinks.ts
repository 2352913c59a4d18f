import type { AdviceRead } from '../api/generatedApi';

/** Links in assessments and advice may open only the browser, the dialler and the mail app. */
export function isAllowedLink(url: string): boolean {
  return /^(https?:\/\/|tel:|mailto:)/i.test(url);
}

function createSlug(title: string): string {
  return title.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}

/** The index of the part of `advice` that `url` points to on the publisher's site, or -1. */
export function findLinkedPartIndex(
  { parts, sourceUrl }: AdviceRead,
  url: string,
): number {
  const [pageUrl] = url.split('#');
  return pageUrl === sourceUrl
    ? 0
    : parts.findIndex(
        part => pageUrl === `${sourceUrl}/${createSlug(part.title)}`,
      );
}
