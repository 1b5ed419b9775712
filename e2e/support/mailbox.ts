import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SMTPServer } from 'smtp-server';

const getMessagePath = (recipient: string) => join(process.env.E2E_DIRECTORY, `${recipient}.txt`);

/** Starts an SMTP server that writes each recipient's latest message to a file, which every worker can read. */
export async function startMailServer() {
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, session, done) {
      const { text } = await simpleParser(stream);
      await writeFile(getMessagePath(session.envelope.rcptTo[0].address), text);
      done();
    },
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  return server;
}

/** Waits for an email to recipient, deletes it and returns its 6-digit code. */
export async function readEmailedCode(recipient: string) {
  const path = getMessagePath(recipient);
  const readCode = async () =>
    existsSync(path) ? /\b\d{6}\b/.exec(await readFile(path, 'utf8'))?.[0] : undefined;
  await expect.poll(readCode).toBeDefined();
  const code = await readCode();
  await rm(path);
  return code;
}
