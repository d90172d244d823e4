import { readFile, writeFile } from 'node:fs/promises';

import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import generateTypes, { astToString } from 'openapi-typescript';

import { runCommand } from '../src/commands/runCommand';
import { createApp } from '../src/createApp';
import { createContext } from '../src/createContext';

const DOCUMENT_PATH = 'openapi.json';
const TYPES_PATH = '../src/api/generated/schema.ts';
const TYPES_HEADER = '// Generated from server/openapi.json by `npm run api:generate`.\n\n';

function createOpenApiDocument() {
  const context = createContext({
    DATABASE_URL: 'postgres://localhost/unused',
    PUBLIC_URL: 'http://localhost',
    DATA_DIRECTORY: '.data',
  });
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const route of createApp(context).modules.flatMap((module) => module.routes)) {
    registry.registerPath(route.operation);
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Shirube API', version: '1' },
  });
}

await runCommand(async () => {
  const documentText = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;
  const typesAst = await generateTypes(documentText, { defaultNonNullable: false });
  const textByPath = {
    [DOCUMENT_PATH]: documentText,
    [TYPES_PATH]: TYPES_HEADER + astToString(typesAst),
  };
  for (const [filePath, text] of Object.entries(textByPath)) {
    if (!process.argv.includes('--check')) await writeFile(filePath, text);
    else if ((await readFile(filePath, 'utf8')) !== text) {
      throw new Error(`${filePath} is out of date. Run "npm run api:generate".`);
    }
  }
});
