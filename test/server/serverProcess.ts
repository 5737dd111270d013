import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pullReply, pushReply } from '../../src/domain/wire';
import { pushOf } from './changes';

export const RELEASE_SETTINGS = {
  GOOGLE_CLIENT_IDS: 'android.apps.googleusercontent.com',
  PUBLIC_URL: 'https://stintbook.example.com',
  CONTACT_EMAIL: 'privacy@example.com',
};

/** Runs the release entry in a process of its own, on a free loopback port. */
export async function startServerProcess(databaseUrl: string) {
  const settings = { ...RELEASE_SETTINGS, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' };
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', join(__dirname, '../../server/main.ts')],
    {
      env: { ...process.env, ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = line.match(/listening at (http:[^"]+)/)?.[1];
      if (address) resolve(address);
    });
    child.on('exit', (code) => reject(new Error(`The server exited with ${code}`)));
  });

  async function call(token: string, path: string, init?: RequestInit) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const reply = await fetch(url + path, { headers, ...init });
    if (!reply.ok) throw new Error(`${path} answered ${reply.status}`);
    return reply.json();
  }

  return {
    url,

    async push(token: string, changes: object[]) {
      const body = JSON.stringify(pushOf(changes));
      return pushReply.parse(await call(token, '/sync', { method: 'POST', body }));
    },

    async pull(token: string, since: number) {
      return pullReply.parse(await call(token, `/sync?since=${since}`));
    },

    /** Resolves to the exit code. */
    async stop() {
      child.kill('SIGTERM');
      return (await exited)[0] as number | null;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
