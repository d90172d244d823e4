import { runCommand } from './commands/runCommand';
import { createApp } from './createApp';
import { createContext } from './createContext';
import { startServer, stopOnSignal } from './startServer';

await runCommand(async () => {
  const context = createContext(process.env);
  await context.dataSource.initialize();
  if (await context.dataSource.showMigrations()) {
    throw new Error('The database has pending migrations. Run "npm run migration:run" first.');
  }
  const server = await startServer(context, createApp(context));
  stopOnSignal(server, context);
  context.logger.info({ host: context.config.host, port: server.port }, 'Listening');
});
