/** Something that the person starting a command can put right. It needs no stack trace. */
export class StartupError extends Error {}

export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm passes Ctrl-C on as well, so one key press arrives twice.
    process.on(signal, () => {
      if (!isStopping) {
        isStopping = true;
        runCommand(() => stop().then(() => process.exit(0)));
      }
    });
  }
}
