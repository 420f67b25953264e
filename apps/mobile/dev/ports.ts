/** Expo listens this far above the API, so the dev app finds the API from its bundle's address. */
export const APP_PORT_OFFSET = 81;

export function getApiOrigin(bundleHost: string): string {
  const { hostname, port } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${Number(port) - APP_PORT_OFFSET}`;
}
