const BYTES_PER_KILOBYTE = 1024;

/** `340 KB` or `2.5 MB` */
export function formatFileSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobyteCount < BYTES_PER_KILOBYTE) return `${kilobyteCount} KB`;
  return `${Number((kilobyteCount / BYTES_PER_KILOBYTE).toFixed(1))} MB`;
}
