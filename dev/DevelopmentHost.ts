import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
const START_TIMEOUT_MS = 60_000;

const runFile = promisify(execFile);

type HostOptions = { port?: number; hasSamples?: boolean; stepSeconds?: number };

/** Runs dev/host on a temporary directory, for `npm run dev`, end-to-end tests and benchmarks. */
export class DevelopmentHost {
  port = 0;
  readonly dataDirectory: string;
  private process?: ChildProcess;

  private constructor(
    readonly directory: string,
    private readonly stepSeconds: number,
  ) {
    this.dataDirectory = path.join(directory, 'data');
  }

  static async create({ port = 0, hasSamples = false, stepSeconds = 1 }: HostOptions = {}) {
    const directory = await realpath(await mkdtemp(path.join(tmpdir(), 'moggy-dev-')));
    const host = new DevelopmentHost(directory, stepSeconds);
    host.port = port;
    await host.start(hasSamples ? ['--samples'] : []);
    return host;
  }

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  get processId(): number | undefined {
    return this.process?.pid;
  }

  /** Starts the host process. After `stop`, it reuses the port and the data. */
  async start(extraArguments: string[] = []): Promise<void> {
    const options = [`--port=${this.port}`, `--step-seconds=${this.stepSeconds}`];
    const hostProcess = spawn(PYTHON_PATH, ['-m', 'dev.host', ...options, ...extraArguments], {
      cwd: ROOT_DIRECTORY,
      env: this.environment,
      stdio: ['ignore', 'inherit', 'inherit'],
    });
    this.process = hostProcess;
    await once(hostProcess, 'spawn').catch(() => {
      throw new Error(`${PYTHON_PATH} is missing. Run: poetry -P server install`);
    });
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await this.isHealthy())) {
      if (hostProcess.exitCode !== null || Date.now() > deadline) {
        throw new Error(`The host did not start (exitCode=${hostProcess.exitCode}).`);
      }
      await sleep(50);
    }
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.process?.exitCode === null && this.process.signalCode === null) {
      this.process.kill(signal);
      await once(this.process, 'exit');
    }
  }

  /** Stops the host and its tmux server, and deletes the temporary directory. */
  async destroy(): Promise<void> {
    await this.stop();
    // The command fails if no card ever started the tmux server.
    await this.runTmux('kill-server').catch(() => undefined);
    await rm(this.directory, { recursive: true, force: true, maxRetries: 5 });
  }

  async runMoggy(commandArguments: string[], cwd = this.directory): Promise<string> {
    const options = { cwd, env: this.environment };
    return (await runFile(PYTHON_PATH, ['-P', '-m', 'moggy', ...commandArguments], options)).stdout;
  }

  async runTmux(...commandArguments: string[]): Promise<string> {
    const digest = createHash('sha256').update(this.dataDirectory).digest('hex');
    const socketOptions = ['-u', '-L', `moggy-${digest.slice(0, 12)}`];
    const options = { env: this.environment };
    return (await runFile('tmux', [...socketOptions, ...commandArguments], options)).stdout;
  }

  async createPairingCode(): Promise<string> {
    return JSON.parse(await this.runMoggy(['pair', '--json'])).code;
  }

  private get environment(): NodeJS.ProcessEnv {
    return { PATH: process.env.PATH, MOGGY_DATA_DIRECTORY: this.dataDirectory };
  }

  private async isHealthy(): Promise<boolean> {
    try {
      this.port = JSON.parse(await readFile(`${this.dataDirectory}/host.json`, 'utf8')).port;
      return (await fetch(`${this.url}/health`)).ok;
    } catch {
      return false;
    }
  }
}
