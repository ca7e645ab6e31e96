/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / 1e5) / 10;
  if (megabytes >= 999.5) {
    return `${Math.round(byteCount / 1e8) / 10} GB`;
  }
  return `${megabytes < 10 ? megabytes : Math.round(megabytes)} MB`;
}
