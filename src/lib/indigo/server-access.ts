export type ServerAddress = {
  /** A lower-case host name or an IP address. An IPv6 address has no brackets. */
  host: string;
  port: number;
  useHttps: boolean;
};

/** A secret and the only origin that it may be sent to. */
export type ServerAccess = {
  origin: string;
  secret: string;
};

/** Returns the origin as `URL.origin` serializes it, so without the scheme's default port. */
export function getServerOrigin({ host, port, useHttps }: ServerAddress): string {
  const hostname = host.includes(':') ? `[${host}]` : host;
  const isDefaultPort = port === (useHttps ? 443 : 80);
  return `${useHttps ? 'https' : 'http'}://${hostname}${isDefaultPort ? '' : `:${port}`}`;
}
