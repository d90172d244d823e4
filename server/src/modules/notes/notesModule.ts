import { z } from 'zod';

import { defineJsonRoute } from '../../http/defineRoute';
import { idParamsSchema } from '../../http/fieldSchemas';
import { createNotFoundError } from '../../http/httpError';
import { lockClimbContent } from '../records/lockClimbContent';
import type { ModuleDefinition } from '../serverModule';
import { Note } from './note.entity';
import { noteUploadSchema } from './noteSchemas';

export const notesModule: ModuleDefinition = {
  entities: [Note],
  create: ({ dataSource }) => ({
    routes: [
      defineJsonRoute({
        method: 'put',
        path: '/notes/{id}',
        summary: 'Create or replace a note',
        auth: 'required',
        request: { params: idParamsSchema, body: noteUploadSchema },
        response: z.void(),
        handle: ({ params: { id }, body, session: { userId } }) =>
          dataSource.transaction(async (manager) => {
            const { climbId } = body;
            await lockClimbContent(manager, { id: climbId, userId });
            const insertion = manager.createQueryBuilder().insert().into(Note);
            await insertion
              .values({ id, ...body })
              .orIgnore()
              .execute();
            const { affected } = await manager.update(Note, { id, climbId }, body);
            if (affected === 0) throw createNotFoundError('Note');
          }),
      }),
      defineJsonRoute({
        method: 'delete',
        path: '/notes/{id}',
        summary: 'Delete a note; succeeds if it does not exist',
        auth: 'required',
        request: { params: idParamsSchema },
        response: z.void(),
        handle: ({ params: { id }, session: { userId } }) =>
          dataSource.transaction(async (manager) => {
            const note = await manager.findOneBy(Note, { id });
            if (!note) return;
            await lockClimbContent(manager, { id: note.climbId, userId });
            await manager.delete(Note, id);
          }),
      }),
    ],
  }),
};
