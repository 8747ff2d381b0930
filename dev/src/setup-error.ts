/** A missing prerequisite on the developer's machine. `message` says what to start, install or set. */
export class SetupError extends Error {
  override readonly name = 'SetupError';

  constructor(...lines: string[]) {
    super(lines.join('\n'));
    // Vitest and Playwright print `stack`, and its frames would hide the instructions.
    this.stack = `${this.name}: ${this.message}`;
  }
}

/** Ends a command-line script. Only an unexpected error is printed with its stack. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
