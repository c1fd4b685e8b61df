import { z } from 'zod';

import { runExpo } from './runExpo';
import { STAND_IN_MODES, startStandIn } from './stand-in/standIn';

async function standInSettings(): Promise<Record<string, string>> {
  const mode = z.enum(STAND_IN_MODES).default('normal').parse(process.env.STAND_IN);
  const port = Number(process.env.STAND_IN_PORT ?? 8790);
  // It listens on every interface, as Metro does, so that a phone on the network can reach it.
  await startStandIn({ port, mode });
  console.log(`No PRICE_URL is set, so sample prices are served on port ${port} (${mode}).`);
  return { PRICE_URL: `http://localhost:${port}/prices`, PRICE_TABLE_KEY: '' };
}

async function start(): Promise<number> {
  const settings = process.env.PRICE_URL ? {} : await standInSettings();
  return runExpo(['start', ...process.argv.slice(2)], settings);
}

void start().then(process.exit);
