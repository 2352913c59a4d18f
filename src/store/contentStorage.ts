/**
 * Stores country content as one entry per country and resource. Content that is too large for one
 * entry is split into chunks, and the entry lists their keys. The entry is written last, so an
 * interrupted write leaves the previous copy readable.
 */
import { nanoid } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { ContentData, ContentId } from '../utils/countryContent';
import { removeStorageKeys } from './removeStorageKeys';

const KEY_PREFIX = 'content:';
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so this stays under the 2 MB entry limit. */
const MAX_ENTRY_LENGTH = 500_000;

type StoredEntry = { data: ContentData } | { chunkKeys: string[] };

export function getContentKey({ countryCode, resource }: ContentId): string {
  return `${KEY_PREFIX}${countryCode}:${resource}`;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_ENTRY_LENGTH;
    // UTF-8 cannot encode half of a surrogate pair.
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function removeKeys(
  storage: KeyValueStorage,
  prefix: string,
  retainedKeys: string[] = [],
): Promise<void> {
  return removeStorageKeys(
    storage,
    key => key.startsWith(prefix) && !retainedKeys.includes(key),
  );
}

/** Writes `text` as chunks, then the entry `key` that lists them, and returns the chunks' keys. */
async function writeChunks(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<string[]> {
  const chunkPrefix = `${key}:${nanoid()}:`;
  const chunkKeys: string[] = [];
  try {
    for (const chunk of splitIntoChunks(text)) {
      const chunkKey = chunkPrefix + chunkKeys.length;
      await storage.setItem(chunkKey, chunk);
      chunkKeys.push(chunkKey);
    }
    await storage.setItem(key, JSON.stringify({ chunkKeys }));
    return chunkKeys;
  } catch (error) {
    await removeKeys(storage, chunkPrefix);
    throw error;
  }
}

/** Returns the number of characters written, or null if the storage refused them. */
export async function writeContent(
  storage: KeyValueStorage,
  id: ContentId,
  data: ContentData,
): Promise<number | null> {
  const key = getContentKey(id);
  const text = JSON.stringify({ data });
  try {
    let chunkKeys: string[] = [];
    if (text.length > MAX_ENTRY_LENGTH) {
      chunkKeys = await writeChunks(storage, key, text);
    } else {
      await storage.setItem(key, text);
    }
    await removeKeys(storage, `${key}:`, chunkKeys);
    return text.length;
  } catch {
    return null;
  }
}

/** Returns undefined if the entry or one of its chunks is missing or unreadable. */
export async function readContent(
  storage: KeyValueStorage,
  id: ContentId,
): Promise<ContentData | undefined> {
  try {
    const text = await storage.getItem(getContentKey(id));
    if (text === null) {
      return undefined;
    }
    const entry: StoredEntry = JSON.parse(text);
    if ('data' in entry) {
      return entry.data;
    }
    const chunks = await Promise.all(
      entry.chunkKeys.map(key => storage.getItem(key)),
    );
    return chunks.includes(null) ? undefined : JSON.parse(chunks.join('')).data;
  } catch {
    return undefined;
  }
}

export function removeCountryContent(
  storage: KeyValueStorage,
  countryCode: string,
): Promise<void> {
  return removeKeys(storage, `${KEY_PREFIX}${countryCode}:`);
}

export function removeAllContent(storage: KeyValueStorage): Promise<void> {
  return removeKeys(storage, KEY_PREFIX);
}
