const KB = 1024;
const MB = 1024 * KB;

/** "340 KB", "4.2 MB", "512 MB". */
export function formatSize(bytes: number): string {
  if (bytes < MB) return `${Math.ceil(bytes / KB)} KB`;
  const maximumFractionDigits = bytes < 10 * MB ? 1 : 0;
  return `${(bytes / MB).toLocaleString('en-US', { maximumFractionDigits })} MB`;
}
