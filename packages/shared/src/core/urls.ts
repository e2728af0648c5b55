const DEFAULT_PORTS: Record<string, string> = { http: "80", https: "443" };
// React Native's URL class accepts malformed input, so the authority is matched strictly here.
const WEB_URL_PATTERN =
  /^(https?):\/\/([a-z0-9._-]+|\[[0-9a-f:.]+\])(?::(\d{1,5}))?(?:[/?#]|$)/;

/** Returns null unless `url` is http or https and has no credentials. */
export function parseWebOrigin(url: string): string | null {
  const [, scheme, host, port] = WEB_URL_PATTERN.exec(url.toLowerCase()) ?? [];
  if (!scheme || !host) return null;
  const hasCustomPort = port !== undefined && port !== DEFAULT_PORTS[scheme];
  return `${scheme}://${host}${hasCustomPort ? `:${port}` : ""}`;
}
