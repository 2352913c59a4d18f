/** Stores messages outside redux-persist, so that a long history does not delay the first screen. */
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { MessageChunk, MessageChunks } from '../../utils/messageChunks';
import { waitForDelay } from '../../utils/promises';
import { removeStorageKeys } from '../removeStorageKeys';
import {
  selectAreMessagesLoaded,
  storedMessagesRead,
} from '../slices/messagesSlice';
import { selectUserId } from '../slices/sessionSlice';
import { serializeThunk } from './serializeThunk';

const KEY_PREFIX = 'messages/';
const RECENT_CHUNK_COUNT = 2;
/** Older chunks are read after the first screen has rendered. */
const HISTORY_READ_DELAY_MS = 500;

/** Chunks are immutable, so a chunk that is not in this set differs from its stored entry. */
const storedChunks = new WeakSet<MessageChunk>();

/** Raise the version when the shape of a chunk changes: the messages are then fetched again. */
function getUserPrefix(userId: string | null): string {
  return `${KEY_PREFIX}v1/${userId}/`;
}

/** Resolves to null for an entry that cannot be read. The catch-up replaces it. */
async function readEntry<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
}

async function readChunks(
  storage: KeyValueStorage,
  prefix: string,
  indexes: number[],
): Promise<MessageChunks> {
  const chunks: MessageChunks = {};
  for (const index of indexes) {
    const chunk = await readEntry<MessageChunk>(storage, prefix + index);
    if (chunk) {
      // Immer does not traverse a frozen object.
      chunks[index] = Object.freeze(chunk);
      storedChunks.add(chunk);
    }
  }
  return chunks;
}

interface Manifest {
  chunkIndexes: number[];
  syncedAt: number | null;
}

export const loadStoredMessages = serializeThunk(
  async (dispatch, getState, { services: { storage } }) => {
    const userId = selectUserId(getState());
    if (userId === null || selectAreMessagesLoaded(getState())) {
      return;
    }
    const prefix = getUserPrefix(userId);
    const { chunkIndexes = [], syncedAt = null } =
      (await readEntry<Manifest>(storage, `${prefix}manifest`)) ?? {};

    async function loadChunks(
      indexes: number[],
      isLoaded: boolean,
    ): Promise<void> {
      const chunks = await readChunks(storage, prefix, indexes);
      if (selectUserId(getState()) === userId) {
        dispatch(storedMessagesRead({ chunks, syncedAt, isLoaded }));
      }
    }

    const olderIndexes = chunkIndexes.slice(0, -RECENT_CHUNK_COUNT);
    const hasHistory = olderIndexes.length > 0;
    await loadChunks(chunkIndexes.slice(-RECENT_CHUNK_COUNT), !hasHistory);
    if (hasHistory) {
      await waitForDelay(HISTORY_READ_DELAY_MS);
      await loadChunks(olderIndexes, true);
    }
  },
);

/** Writes the changed chunks, and removes the messages of anyone who is not signed in. */
export const saveMessages = serializeThunk(
  async (_dispatch, getState, { services: { storage } }) => {
    const prefix = getUserPrefix(selectUserId(getState()));
    const { chunks, syncedAt, isLoaded } = getState().messages;
    await removeStorageKeys(
      storage,
      key => key.startsWith(KEY_PREFIX) && !key.startsWith(prefix),
    );
    if (!isLoaded) {
      return;
    }
    try {
      const chunkIndexes = Object.keys(chunks).map(Number);
      for (const [index, chunk] of Object.entries(chunks)) {
        if (!storedChunks.has(chunk)) {
          await storage.setItem(prefix + index, JSON.stringify(chunk));
          storedChunks.add(chunk);
        }
      }
      const manifest: Manifest = { chunkIndexes, syncedAt };
      await storage.setItem(`${prefix}manifest`, JSON.stringify(manifest));
    } catch {
      // The next change writes again. After a restart, the catch-up fetches what is missing.
    }
  },
);
