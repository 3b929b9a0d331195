const DEVELOPMENT_SERVER_PORT = 3000;

/** The development server runs on the computer that serves the bundle. */
export function buildApiBaseUrl(bundlerHost: string): string {
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
