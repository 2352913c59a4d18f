import fc from 'fast-check';
import {
  advanceCursor,
  findMessage,
  getCursor,
  insertMessage,
} from '../../src/utils/messageChunks';

const OPTIONS = { seed: 20270113, numRuns: 200 };
const sequenceLists = fc.uniqueArray(fc.integer({ min: 1, max: 400 }), {
  minLength: 1,
  maxLength: 60,
});

function buildMessage(sequence) {
  return { id: `m${sequence}`, sequence };
}

function buildChunks(sequences) {
  const chunks = {};
  sequences.forEach(sequence => insertMessage(chunks, buildMessage(sequence)));
  advanceCursor(chunks, Math.max(...sequences));
  return chunks;
}

it('restores the cursor from the chunks, whatever the gaps in the sequence', () => {
  fc.assert(
    fc.property(sequenceLists, sequences => {
      expect(getCursor(buildChunks(sequences))).toBe(Math.max(...sequences));
    }),
    OPTIONS,
  );
});

it('has every message up to the cursor, whichever chunks are lost', () => {
  fc.assert(
    fc.property(
      sequenceLists,
      fc.array(fc.nat(8)),
      (sequences, lostIndexes) => {
        const chunks = buildChunks(sequences);

        lostIndexes.forEach(index => delete chunks[index]);

        const skippedSequences = sequences.filter(
          sequence =>
            sequence <= getCursor(chunks) &&
            !findMessage(chunks, buildMessage(sequence)),
        );
        expect(skippedSequences).toEqual([]);
      },
    ),
    OPTIONS,
  );
});
