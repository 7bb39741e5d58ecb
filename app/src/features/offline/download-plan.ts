import type { ProjectDocument } from '@leads/contract/documents/document';
import { limits } from '@leads/contract/limits';
import { footprint } from '../../api/offline/room';
import { isSameFile, isWhole, type CachedDocument } from '../../api/offline/shelf';
import { formatSize } from '../../ui/format/size';

export interface DownloadPlan {
  savedCount: number;
  /** Asked for, and not yet whole. */
  underWay: ProjectDocument[];
  totalBytes: number;
  receivedBytes: number;
}

export function planDownload(documents: ProjectDocument[], cached: CachedDocument[]): DownloadPlan {
  const own = cached.filter((each) => documents.some((one) => isSameFile(one, each.document)));
  return {
    savedCount: own.filter(isWhole).length,
    underWay: own.filter((each) => each.isRequested && !isWhole(each)).map((each) => each.document),
    totalBytes: documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    receivedBytes: own.reduce((sum, { receivedBytes }) => sum + receivedBytes, 0),
  };
}

/** Why these documents cannot all be saved, if they cannot. */
export function refusalOf(
  documents: ProjectDocument[],
  { receivedBytes }: DownloadPlan,
  freeBytes: number,
): string | undefined {
  const needed = documents.reduce((sum, document) => sum + footprint(document), 0);
  if (needed > limits.documentCacheBytes) {
    const limit = formatSize(limits.documentCacheBytes);
    return `These documents need ${formatSize(needed)}, and the app keeps at most ${limit}. Open the ones you need: each is saved as you read it.`;
  }
  if (needed - receivedBytes > freeBytes) {
    return `These documents need ${formatSize(needed - receivedBytes)} more, and this device has ${formatSize(freeBytes)} free. Free some space and try again.`;
  }
  return undefined;
}
