import which from 'which';

/** Returns the path of the first of `commands` on PATH, or throws an error that names `product`. */
export function findExecutable(product: string, ...commands: string[]): string {
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `${product} is required, but \`${commands[0]}\` was not found. See the README's prerequisites.`,
    );
  }
  return executablePath;
}

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const commands = configuredPath ? [configuredPath] : ['chromium', 'chromium-browser', 'google-chrome'];
  return findExecutable('Chromium (on PATH or in CHROMIUM_PATH)', ...commands);
}
