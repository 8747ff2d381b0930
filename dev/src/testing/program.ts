import { execa, type Options } from 'execa';

export interface RunningProgram {
  pid: number;
  /** Sends `signal` and waits for the exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ProgramOptions extends Pick<Options, 'cwd' | 'env' | 'gid' | 'uid'> {
  /** What the program prints when it accepts connections. */
  readyText: string;
}

export async function startProgram(
  command: string,
  commandArguments: string[],
  { readyText, ...options }: ProgramOptions,
): Promise<RunningProgram> {
  const subprocess = execa(command, commandArguments, { ...options, all: true, reject: false });
  const { pid } = subprocess;
  if (pid === undefined) throw new Error(`command ${command} cannot be started; it must be on PATH`);
  await new Promise<void>((resolve, reject) => {
    subprocess.all.on('data', (chunk) => String(chunk).includes(readyText) && resolve());
    void subprocess.then(({ all }) => reject(new Error(`command ${command} exited before it was ready:\n${all}`)));
  });

  return {
    pid,
    async stop(signal = 'SIGTERM') {
      subprocess.kill(signal);
      await subprocess;
    },
  };
}
