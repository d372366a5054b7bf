/** `npm run dev`: starts the host with sample projects, Metro and the browser preview. */
import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { DevelopmentHost, ROOT_DIRECTORY } from './DevelopmentHost';

const HOST_PORT = Number(process.env.MOGGY_DEV_HOST_PORT ?? 6650);
const PREVIEW_PORT = process.env.MOGGY_DEV_PREVIEW_PORT ?? '5173';
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

function startTool(name: string, toolArguments: string[]) {
  return spawn(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), toolArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function printPairingDetails(host: DevelopmentHost): Promise<void> {
  console.log(`
  Preview   http://127.0.0.1:${PREVIEW_PORT}
  Address   ${host.url}
  Code      ${await host.createPairingCode()}
  Projects  ${host.directory}/projects

  Press Enter for a new code, Ctrl-C to stop.`);
}

async function main(): Promise<void> {
  const host = await DevelopmentHost.create({ port: HOST_PORT, hasSamples: true });
  const tools = [
    startTool('react-native', ['start', '--no-interactive', '--port', METRO_PORT]),
    startTool('vite', ['dev/preview', '--port', PREVIEW_PORT, '--strictPort']),
  ];
  let isStopping = false;
  async function stopAll(exitCode: number): Promise<void> {
    if (!isStopping) {
      isStopping = true;
      tools.forEach(tool => tool.kill());
      await host.destroy();
      process.exit(exitCode);
    }
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAll(0));
  }
  tools.forEach(tool => tool.on('exit', exitCode => stopAll(exitCode ?? 0)));
  await printPairingDetails(host);
  createInterface({ input: process.stdin }).on('line', () => printPairingDetails(host));
}

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});
