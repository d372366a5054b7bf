/** Seeded property tests of the editor's document model, alone and with a real host. */
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { history, redo, undo } from '@codemirror/commands';
import type { EditorState, StateCommand } from '@codemirror/state';

import type { FileContent } from '../src/api/generated';
import { createFileState, getFileText } from '../webviews/editor/lineEndings';
import { expect, test } from './support/fixtures';

const SEEDS = Array.from({ length: 200 }, (_, seed) => seed);
const CHARACTERS = ['a', ' ', '\t', 'é', '\u0301', '日', '😀', '\u00a0', '\u2028', '\f', '\ufffd'];
const LINE_ENDINGS = ['\n', '\r\n', '\r'];

/** Returns a function that gives reproducible integers from 0 to `limit` - 1. */
function createRandom(seed: number): (limit: number) => number {
  let callCount = 0;
  return limit =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() % limit;
}

/** A file with or without a BOM and a final newline, as the units that the cursor moves over. */
function createSample(random: (limit: number) => number) {
  const alphabet = [...CHARACTERS, ...LINE_ENDINGS, ...LINE_ENDINGS];
  const bom = random(2) === 0 ? '\ufeff' : '';
  const body = Array.from({ length: 1 + random(40) }, () => alphabet[random(alphabet.length)]).join(
    '',
  );
  return { bom, text: bom + body, units: body.match(/\r\n|[^]/gu)! };
}

/** The editor's position before `units[index]`. It counts each line ending as one. */
function getPosition(units: string[], index: number): number {
  return units.slice(0, index).reduce((sum, unit) => sum + (unit === '\r\n' ? 1 : unit.length), 0);
}

function applyCommand(state: EditorState, command: StateCommand, count: number): EditorState {
  let result = state;
  for (let index = 0; index < count; index++) {
    command({ state: result, dispatch: transaction => (result = transaction.state) });
  }
  return result;
}

test('open, edit one character and save leaves every other byte unchanged', async ({
  client,
  project,
}) => {
  const params = { projectId: project.id, path: 'sample.txt' };
  for (const seed of SEEDS) {
    const random = createRandom(seed);
    const { bom, text, units } = createSample(random);
    const [deletedCount, insert] = (
      [
        [0, 'X'],
        [1, 'X'],
        [1, ''],
      ] as const
    )[random(3)]!;
    const index = random(units.length + 1 - deletedCount);
    const changes = {
      from: getPosition(units, index),
      to: getPosition(units, index + deletedCount),
      insert,
    };
    project.writeFile(params.path, text);

    const { data } = await client.http.get<FileContent>('/files/content', { params });
    const { state } = createFileState(data.text, []).update({ changes });
    await client.http.put(
      '/files/content',
      { text: getFileText(state), baseRevision: data.revision },
      { params },
    );

    const expected = Buffer.from(bom + units.toSpliced(index, deletedCount, insert).join(''));
    expect(readFileSync(path.join(project.directory, params.path)), `seed ${seed}`).toEqual(
      expected,
    );
  }
});

test('undo and redo restore every line ending', () => {
  const editCount = 5;
  for (const seed of SEEDS) {
    const random = createRandom(seed);
    const { text } = createSample(random);
    let edited = createFileState(text, history());
    for (let index = 0; index < editCount; index++) {
      const from = random(edited.doc.length + 1);
      const to = from + random(Math.min(6, edited.doc.length - from + 1));
      edited = edited.update({ changes: { from, to, insert: ['', 'X', '\n'][random(3)] } }).state;
    }

    const undone = applyCommand(edited, undo, editCount);
    const redone = applyCommand(undone, redo, editCount);
    const undoneAgain = applyCommand(redone, undo, editCount);

    expect([undone, redone, undoneAgain].map(getFileText), `seed ${seed}`).toEqual([
      text,
      getFileText(edited),
      text,
    ]);
  }
});

test('a new line gets the most frequent line ending', () => {
  const state = createFileState('a\nb\r\nc\r\n', []);

  const edited = state.update({ changes: { from: 0, insert: 'new\n' } }).state;

  expect(getFileText(edited)).toBe('new\r\na\nb\r\nc\r\n');
});
