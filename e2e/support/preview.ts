import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { listen } from '@keva/server/lib/listen';
import express from 'express';

const DEV_FOLDER = fileURLToPath(new URL('../../dev', import.meta.url));

/** Bundles the dev entry point for the browser and serves it. Returns the function that stops it. */
export default async function servePreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = await listen(express().use(express.static(`${DEV_FOLDER}/dist`)), 0);
  process.env.PREVIEW_URL = `http://localhost:${server.port}`;
  return () => server.stop(0);
}
