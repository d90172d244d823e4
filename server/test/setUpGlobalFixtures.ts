import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase } from '../dev/databaseAdministration';
import { buildWebAssets } from '../scripts/buildWebAssets';
import { runMigrations } from '../src/database/runMigrations';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
    webAssetsDirectory: string;
  }
}

/** Migrates one template database, which each test file clones, and builds the web assets. */
export default async function setUpGlobalFixtures(project: TestProject) {
  const webAssetsDirectory = await mkdtemp(path.join(tmpdir(), 'shirube-web-'));
  const template = await createTemporaryDatabase();

  async function tearDown() {
    await template.drop();
    await rm(webAssetsDirectory, { recursive: true });
  }

  try {
    await Promise.all([runMigrations(template.url), buildWebAssets(webAssetsDirectory)]);
  } catch (error) {
    await tearDown();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  project.provide('webAssetsDirectory', webAssetsDirectory);
  return tearDown;
}
