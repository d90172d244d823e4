import { createServer } from 'node:http';
import sirv from 'sirv';

import { PREVIEW_PORT } from './ports';

createServer(sirv('dev/preview/dist', { single: true, etag: true })).listen(
  PREVIEW_PORT,
  '127.0.0.1',
);
