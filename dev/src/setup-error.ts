/** A missing prerequisite on the developer's machine. `message` says what to start, install or set. */
export class SetupError extends Error {
  override readonly name = 'SetupError';

  constructor(...lines: string[]) {
    super(lines.join('\n'));
    // Vitest and Playwright print `stack`, and its frames would hide the instructions.
    this.stack = `${this.name}: ${this.message}`;
  }
}
