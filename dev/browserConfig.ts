import which from 'which';

export const PORT = Number(process.env.E2E_PORT ?? 4310);

export const PHONE_BROWSER_OPTIONS = {
  baseURL: `http://127.0.0.1:${PORT}`,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  launchOptions: {
    executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
    args: ['--disable-quic'],
  },
};

export function createWebServer(
  exportDirectory: string,
  port: number,
): { command: string; cwd: string; port: number } {
  return {
    command: `sirv ${exportDirectory} --single --quiet --host 127.0.0.1 --port ${port}`,
    cwd: process.cwd(),
    port,
  };
}
