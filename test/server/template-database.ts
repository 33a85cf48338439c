import type { TestProject } from 'vitest/node';
import { migrate } from '../../server/src/database';
import { createDatabase } from './databases';

declare module 'vitest' {
  interface ProvidedContext {
    template: { name: string } | { failure: string };
  }
}

/** Migrates once per run. Without PostgreSQL, only the tests that need it fail, and they say why. */
export default async function setUp(project: TestProject) {
  const template = await createDatabase().catch((error: Error) => error);
  if (template instanceof Error) return project.provide('template', { failure: template.message });

  await migrate(template.url);
  project.provide('template', { name: template.name });
  return template.drop;
}
