// A browser cannot inject a script into another origin's frame, so the preview server proxies each
// loopback site under its own subdomain of localhost. Root-relative links and origins stay intact.

/** The only hosts that the proxy connects to, by their label in a proxy host name. */
const LOOPBACK_HOSTS = new Map([
  ['ipv4', '127.0.0.1'],
  ['name', 'localhost'],
]);
const PROXY_HOST = /^site-(\w+)-(\d{1,5})-\d+\.localhost(?::\d+)?$/;

export interface ProxyOptions {
  previewPort: string;
  /** Part of each proxy origin, so a new number starts every site with empty storage. */
  profileNumber: number;
}

/** Returns null unless `siteUrl` is served over http on loopback. */
export function getProxyUrl(
  siteUrl: string,
  {previewPort, profileNumber}: ProxyOptions,
): string | null {
  const url = new URL(siteUrl);
  const label = [...LOOPBACK_HOSTS.keys()].find(
    key => LOOPBACK_HOSTS.get(key) === url.hostname,
  );
  if (url.protocol !== 'http:' || !label) {
    return null;
  }
  url.hostname = `site-${label}-${url.port || 80}-${profileNumber}.localhost`;
  url.port = previewPort;
  return url.href;
}

/** Returns null unless `proxyHost` was made by `getProxyUrl`. */
export function getSiteOrigin(proxyHost: string): string | null {
  const [, label, port] = PROXY_HOST.exec(proxyHost) ?? [];
  const origin = `http://${LOOPBACK_HOSTS.get(label)}:${port}`;
  return LOOPBACK_HOSTS.has(label) && URL.canParse(origin)
    ? new URL(origin).origin
    : null;
}

/** The inverse of `getProxyUrl`. Any other URL is returned unchanged. */
export function getSiteUrl(proxyUrl: string): string {
  const {host, pathname, search, hash} = new URL(proxyUrl);
  const siteOrigin = getSiteOrigin(host);
  return siteOrigin ? siteOrigin + pathname + search + hash : proxyUrl;
}
