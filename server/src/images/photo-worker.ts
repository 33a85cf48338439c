import { fork, type ChildProcess } from 'node:child_process';
import { dirname, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Refusal } from '@zestover/core';

interface WorkerOptions {
  /** The script is `NAME.worker`, beside the module at `besideUrl` and with its extension. */
  name: string;
  besideUrl: string;
  mostWaiting: number;
  /** After this long without a photo the process ends, which gives its memory back. */
  idleMs: number;
}

// Left alone, glibc keeps freed memory for every thread, a few hundred megabytes in all.
const WORKER_ENVIRONMENT = { MALLOC_ARENA_MAX: '2', ORT_DISABLE_TELEMETRY: '1' };

interface Job<Result> {
  loadPhoto(): Promise<Buffer>;
  resolve(result: Result): void;
  reject(reason: unknown): void;
}

/** Works on one photo at a time in a child process, so that neither its load nor a crash reaches the server. */
export class PhotoWorker<Result> {
  private child?: ChildProcess;
  private running?: Job<Result>;
  private waiting: Job<Result>[] = [];
  private idleTimer?: NodeJS.Timeout;

  constructor(private readonly options: WorkerOptions) {}

  async run(loadPhoto: () => Promise<Buffer>, signal: AbortSignal): Promise<Result> {
    signal.throwIfAborted();
    if (this.waiting.length >= this.options.mostWaiting) {
      throw new Refusal('unavailable', 'Many photos are being read right now. Try again in a moment.');
    }
    const settled = new AbortController();
    return new Promise<Result>((resolve, reject) => {
      const job = { loadPhoto, resolve, reject };
      signal.addEventListener('abort', () => this.drop(job, signal.reason), { signal: settled.signal });
      this.waiting.push(job);
      this.startNext();
    }).finally(() => settled.abort());
  }

  close(): void {
    const stopping = new Refusal('unavailable', 'The server is restarting. Try again in a moment.');
    for (const job of [this.running, ...this.waiting.splice(0)]) job?.reject(stopping);
    this.stopChild();
  }

  private startNext(): void {
    if (this.running) return;
    clearTimeout(this.idleTimer);
    const job = (this.running = this.waiting.shift());
    if (job) {
      this.child ??= this.startChild();
      this.child.ref();
      job.loadPhoto().then(
        (photo) => job === this.running && this.child?.send(photo),
        (error: unknown) => this.drop(job, error),
      );
    } else {
      this.child?.unref();
      this.idleTimer = setTimeout(() => this.stopChild(), this.options.idleMs).unref();
    }
  }

  private startChild(): ChildProcess {
    const beside = fileURLToPath(this.options.besideUrl);
    const child = fork(join(dirname(beside), `${this.options.name}.worker${extname(beside)}`), {
      cwd: dirname(beside),
      execArgv: extname(beside) === '.ts' ? ['--import', 'tsx'] : [],
      // It decodes what strangers upload, so it gets none of the server's settings.
      env: WORKER_ENVIRONMENT,
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const replace = () => {
      if (child !== this.child) return;
      this.running?.reject(new Refusal('unavailable', 'Reading the photo was interrupted. Try again.'));
      this.stopChild();
      this.startNext();
    };
    child.on('exit', replace).on('error', replace);
    child.on('message', ({ result }: { result: Result }) => {
      if (child !== this.child) return;
      this.running?.resolve(result);
      this.running = undefined;
      this.startNext();
    });
    child.channel?.unref();
    return child;
  }

  /** Native code cannot be interrupted, so a job that is under way ends with its process. */
  private drop(job: Job<Result>, reason: unknown): void {
    job.reject(reason);
    this.waiting = this.waiting.filter((other) => other !== job);
    if (job === this.running) this.stopChild();
    this.startNext();
  }

  private stopChild(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
    this.running = undefined;
  }
}
