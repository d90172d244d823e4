import path from 'node:path';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { z } from 'zod';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

const portSchema = z.coerce.number().int().min(1).max(65535);

// The dev server reads its other variables, such as DATABASE_URL and DATA_DIRECTORY, itself.
const environmentSchema = z.object({
  PORT: portSchema.default(3000),
  PREVIEW_PORT: portSchema.default(8080),
  PHONE_PORT: portSchema.default(8081),
  SKIP_PHONE: z.stringbool().default(false),
  /** This computer's address on the LAN. Without it, everything binds to loopback. */
  LAN_HOST: z.ipv4().optional(),
});

const parsedEnvironment = environmentSchema.safeParse(process.env);
if (!parsedEnvironment.success) {
  console.error(z.prettifyError(parsedEnvironment.error));
  process.exit(1);
}

const { PORT, PREVIEW_PORT, PHONE_PORT, SKIP_PHONE, LAN_HOST } = parsedEnvironment.data;
const publicHost = LAN_HOST ?? 'localhost';
const apiUrl = `http://${publicHost}:${PORT}`;

function createMetroCommand(name: string, options: string): ConcurrentlyCommandInput {
  return {
    name,
    command: `npx expo start ${options}`,
    cwd: path.join(REPOSITORY_ROOT, 'dev', name),
    env: {
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Metro would otherwise download React Native DevTools and announce itself on the LAN.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  };
}

const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'server',
    command: 'npm run --silent dev',
    cwd: path.join(REPOSITORY_ROOT, 'server'),
    env: { PORT, HOST: LAN_HOST ? '0.0.0.0' : '127.0.0.1', PUBLIC_URL: apiUrl },
  },
  createMetroCommand('preview', `--web --localhost --port ${PREVIEW_PORT}`),
];
const addresses = [
  `Preview      http://localhost:${PREVIEW_PORT}`,
  `API          ${apiUrl}`,
  `Dev inbox    ${apiUrl}/dev/inbox`,
];

if (!SKIP_PHONE) {
  const hostOption = LAN_HOST ? '--lan' : '--localhost';
  commands.push(createMetroCommand('phone', `--dev-client ${hostOption} --port ${PHONE_PORT}`));
  addresses.push(`Phone Metro  http://${publicHost}:${PHONE_PORT}`);
}

console.log(`\n${addresses.join('\n')}\n`);

// Each command has already printed the cause of its own failure.
concurrently(commands, { killOthersOn: ['failure'], prefixColors: ['auto'] }).result.catch(() => {
  process.exitCode = 1;
});
