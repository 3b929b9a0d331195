import type { startServerProcess } from './serverProcess';

/** The test file's own server; each test starts with an empty database. */
export const server: Awaited<ReturnType<typeof startServerProcess>> = globalThis.testServer;
