import { Client } from 'pg';

/** Runs SQL on the test database, for state that no route can arrange. */
export async function runSql(
  statement: string,
  values: unknown[] = [],
  connectionString = process.env.DATABASE_URL,
) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
