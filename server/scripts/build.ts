import { rm } from 'node:fs/promises';

import { buildServer } from './buildServer';

await rm('dist', { recursive: true, force: true });
await buildServer('dist');
