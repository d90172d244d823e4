import type { Note } from '../domain/record/attachment';
import type { SqlExecutor } from '../services/sqlConnection';

const SELECT_NOTES =
  'SELECT id, climb_id AS climbId, user_id AS userId, text, at, lat, lon FROM notes';

/** Of a note that is already stored, only the text changes. */
export async function saveNote(executor: SqlExecutor, note: Note): Promise<void> {
  await executor.run(
    `INSERT INTO notes (id, climb_id, user_id, text, at, lat, lon) VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET text = excluded.text`,
    [note.id, note.climbId, note.userId, note.text, note.at, note.lat, note.lon],
  );
}

export async function findNote(executor: SqlExecutor, noteId: string): Promise<Note | null> {
  const [note] = await executor.getAll<Note>(`${SELECT_NOTES} WHERE id = ?`, [noteId]);
  return note ?? null;
}

export function listClimbNotes(executor: SqlExecutor, climbId: string): Promise<Note[]> {
  return executor.getAll(`${SELECT_NOTES} WHERE climb_id = ? ORDER BY at, rowid`, [climbId]);
}

export async function deleteNoteRow(executor: SqlExecutor, noteId: string): Promise<void> {
  await executor.run('DELETE FROM notes WHERE id = ?', [noteId]);
}
