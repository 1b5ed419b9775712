import { expect } from '@playwright/test';
import getPort from 'get-port';
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ADMIN_PHONE, PASSWORD } from './accounts';
import { createDatabase } from './database';
import { startMailServer } from './mailbox';
import startPreview from './startPreview';

/** Runs the production binary on a new database, with an SMTP server and the preview. Returns the teardown. */
export default async function startSystem() {
  const directory = await mkdtemp(join(tmpdir(), 'wanza-e2e-'));
  const binary = join(directory, 'wanza');
  execFileSync(
    'go',
    ['-C', join(__dirname, '../../server'), 'build', '-o', binary, './cmd/wanza'],
    { stdio: 'inherit' },
  );

  const database = await createDatabase();
  const mailServer = await startMailServer();

  // The server, the preview's proxy and the workers all read these.
  Object.assign(process.env, {
    E2E_DIRECTORY: directory,
    DATABASE_URL: database.url,
    REDIS_URL: process.env.TEST_REDIS_URL ?? 'redis://localhost:6379',
    HTTP_ADDR: `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`,
    JWT_SECRET: randomBytes(32).toString('hex'),
    UPLOAD_DIRECTORY: join(directory, 'uploads'),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: mailServer.server.address().port,
    SMTP_USERNAME: '',
    SMTP_FROM: 'wanza@example.com',
    SMTP_TLS: 'none',
  });
  execFileSync(binary, ['migrate']);
  execFileSync(
    binary,
    [
      'create-admin',
      '--phone',
      ADMIN_PHONE,
      '--email',
      'admin@example.com',
      '--name',
      'Meron Haile',
    ],
    { input: PASSWORD },
  );

  mkdirSync(join(__dirname, '../output'), { recursive: true });
  const log = openSync(join(__dirname, '../output/server.log'), 'w');
  const server = spawn(binary, ['serve'], { stdio: ['ignore', log, 'inherit'] });
  process.once('exit', () => server.kill());
  const stopPreview = await startPreview();
  await expect(() => fetch(`http://${process.env.HTTP_ADDR}/readyz`)).toPass({ timeout: 30_000 });

  return async () => {
    await stopPreview();
    if (server.kill()) {
      await once(server, 'exit');
    }
    mailServer.close();
    await database.drop();
    await rm(directory, { recursive: true });
  };
}
