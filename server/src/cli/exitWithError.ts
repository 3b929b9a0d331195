export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function exitWithWriteError(error: NodeJS.ErrnoException): never {
  exitWithError(
    `Cannot write to the database (${error.message || error.code}). Check DATABASE_URL, and run "npm run migrate" first.`,
  );
}
