/**
 * Messages are held and stored in chunks of consecutive sequence numbers. Each chunk has its own
 * cursor, so a chunk that was not written or cannot be read is fetched again.
 */
import type { MessageRead } from '../api/generatedApi';

/** This many messages of the maximum length stay below the 2 MB limit of a storage entry. */
const CHUNK_SIZE = 50;

export interface MessageChunk {
  /** In sequence order. */
  messages: MessageRead[];
  /** The chunk has each message of its range up to this sequence number. */
  cursor: number;
}

export type MessageChunks = Record<number, MessageChunk>;

function getChunkIndex(sequence: number): number {
  return Math.floor(sequence / CHUNK_SIZE);
}

function getLastSequence(chunkIndex: number): number {
  return (chunkIndex + 1) * CHUNK_SIZE - 1;
}

function getOrCreateChunk(chunks: MessageChunks, index: number): MessageChunk {
  chunks[index] ??= { messages: [], cursor: 0 };
  return chunks[index];
}

/** The sequence number up to which no message is missing. */
export function getCursor(chunks: MessageChunks): number {
  let index = 0;
  while (chunks[index]?.cursor === getLastSequence(index)) {
    index += 1;
  }
  return Math.max(chunks[index]?.cursor ?? 0, getLastSequence(index - 1));
}

export function advanceCursor(chunks: MessageChunks, cursor: number): void {
  const firstIndex = getChunkIndex(getCursor(chunks));
  for (let index = firstIndex; index <= getChunkIndex(cursor); index += 1) {
    const chunk = getOrCreateChunk(chunks, index);
    chunk.cursor = Math.max(
      chunk.cursor,
      Math.min(cursor, getLastSequence(index)),
    );
  }
}

export function findMessage(
  chunks: MessageChunks,
  { id, sequence }: MessageRead,
): MessageRead | undefined {
  const messages = chunks[getChunkIndex(sequence)]?.messages ?? [];
  return messages.find(message => message.id === id);
}

/** A message that `chunks` already has keeps its local read state. */
export function insertMessage(
  chunks: MessageChunks,
  message: MessageRead,
): void {
  if (!findMessage(chunks, message)) {
    const chunk = getOrCreateChunk(chunks, getChunkIndex(message.sequence));
    chunk.messages.push(message);
    chunk.messages.sort((first, second) => first.sequence - second.sequence);
  }
}

export function updateMessages(
  chunks: MessageChunks,
  messages: MessageRead[],
  changes: Partial<MessageRead>,
): void {
  for (const message of messages) {
    Object.assign(findMessage(chunks, message) ?? {}, changes);
  }
}
