import { randomUUID } from 'expo-crypto';

import type { Transaction } from '../../db/database';
import { deleteNoteRow, findNote, saveNote } from '../../db/noteRepository';
import type { Note } from '../../domain/record/attachment';
import { formatIsoInstant } from '../../domain/time/instant';
import { locateAttachment } from '../media/locateAttachment';
import type { RecordDependencies } from './recordDependencies';
import { noteTextSchema } from './recordForm';
import { invalidateRecords } from './recordQueryKeys';

/** The text notes of climbs, and their uploads. */
export function createNoteLibrary(dependencies: RecordDependencies) {
  const { database, uploads } = dependencies;

  uploads.registerHandler('note', {
    async send({ subjectId: id, api }) {
      const note = await findNote(database, id);
      if (!note) return;
      const { climbId, text, lat, lon } = note;
      const body = { climbId, text, lat, lon, at: formatIsoInstant(note.at) };
      await api.request('put', '/notes/{id}', { path: { id }, body });
    },
  });
  uploads.registerHandler('noteDeletion', {
    send: ({ subjectId: id, api }) => api.request('delete', '/notes/{id}', { path: { id } }),
  });

  function enqueueNote(transaction: Transaction, { id, userId, climbId }: Note) {
    const dependencies = [{ kind: 'climb', subjectId: climbId } as const];
    return uploads.enqueue(transaction, { kind: 'note', subjectId: id, userId, dependencies });
  }

  /** Rejects a note whose text is over the length limit. */
  async function writeNote(transaction: Transaction, note: Note): Promise<void> {
    await saveNote(transaction, { ...note, text: noteTextSchema.parse(note.text) });
    await enqueueNote(transaction, note);
    invalidateRecords(dependencies, transaction);
  }

  function addNote(climbId: string, text: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const origin = await locateAttachment(dependencies, transaction, climbId, null);
      await writeNote(transaction, { id: randomUUID(), climbId, text, ...origin });
    });
  }

  /** Keeps the note's time and position. */
  function editNote(noteId: string, text: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const note = await findNote(transaction, noteId);
      if (!note) throw new Error(`No note has the id ${noteId}`);
      await writeNote(transaction, { ...note, text });
    });
  }

  function removeNote(noteId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const note = await findNote(transaction, noteId);
      if (!note) return;
      await deleteNoteRow(transaction, noteId);
      // The note's own upload now sends nothing, but keeps the deletion behind a request in flight.
      await enqueueNote(transaction, note);
      await uploads.enqueue(transaction, {
        kind: 'noteDeletion',
        subjectId: noteId,
        userId: note.userId,
        dependencies: [{ kind: 'note', subjectId: noteId }],
      });
      invalidateRecords(dependencies, transaction);
    });
  }

  return { addNote, editNote, removeNote };
}
