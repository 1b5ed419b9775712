import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres';

async function runStatement(statement: string) {
  const client = new Client({ connectionString: serverUrl });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the TEST_DATABASE_URL server. */
export async function createDatabase() {
  const name = `wanza_e2e_${randomBytes(6).toString('hex')}`;
  await runStatement(`CREATE DATABASE ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => runStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
