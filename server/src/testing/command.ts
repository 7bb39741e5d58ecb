import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { distPath } from '../dist-path';

export function spawnLeads(args, env) {
  return spawn(process.execPath, [distPath('../bin/leads.js'), ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
}

export async function runLeads(args, { env = {}, input = '' } = {}) {
  const child = spawnLeads(args, env);
  child.stdin.end(input);
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { status, stdout, stderr, json: () => JSON.parse(stdout) };
}
