import { toMediaId } from '@/models/mediaAddress';

import { getMediaAddress } from './OutboxChange';
import { ReplicaClosedError } from './Replica';
import type { SyncContext } from './SyncContext';

export type MediaVariant = 'thumbnail' | 'full';

/** How long a device keeps its acknowledged changes, its own photos and its downloads. */
export const RETENTION_MS = 30 * 86_400_000;
/** `downloads/{serverTime}/{fileId}` records when a file was downloaded for display. */
const DOWNLOAD_PREFIX = 'downloads/';
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

interface PrintedImage {
  address: string;
  version: number;
}

/** Resolves media addresses to local files, downloading those that this device lacks. */
export class MediaCache {
  private readonly pendingDownloads = new Map<string, Promise<void>>();
  private isPrefetching = false;
  private prefetchedCursor = 0;

  constructor(private readonly context: SyncContext) {}

  /** Rejects if the file is neither local nor downloadable. */
  async getDisplayUri(address: string, variant: MediaVariant): Promise<string | null> {
    const { files } = this.context;
    const mediaId = toMediaId(address);
    const localUri = await files.getDisplayUri(mediaId);
    if (localUri) return localUri;
    const fileId = variant === 'full' ? mediaId : `${mediaId}-thumbnail`;
    const path = variant === 'full' ? address : `${address}?variant=thumbnail`;
    if (await this.downloadIfAbsent(fileId, path)) this.recordDownload(fileId);
    return files.getDisplayUri(fileId);
  }

  async readDataUri(address: string): Promise<string | null> {
    const mediaId = toMediaId(address);
    // A ticket prints without an image that cannot be fetched.
    await this.downloadIfAbsent(mediaId, address).catch(() => undefined);
    return this.context.files.readDataUri(mediaId);
  }

  /** Downloads the logo and the signatures that arrived since the last complete run. */
  async prefetchPrintedImages(): Promise<void> {
    const { checkpoint } = this.context.replica;
    if (this.isPrefetching) return;
    this.isPrefetching = true;
    try {
      while (checkpoint.values.cursor !== this.prefetchedCursor) {
        if (!(await this.prefetchUpToCursor())) break;
      }
    } finally {
      this.isPrefetching = false;
    }
  }

  /** Removes the history and the files that are older than `RETENTION_MS` and no longer needed. */
  pruneExpired(storedKeys: string[]): Promise<void> {
    const { replica, files } = this.context;
    return replica.runExclusive(async () => {
      const expiryTime = replica.checkpoint.values.serverTime - RETENTION_MS;
      const downloadKeys = storedKeys.filter(
        (key) => key.startsWith(DOWNLOAD_PREFIX) && Number(key.split('/')[1]) < expiryTime,
      );
      const changes = await replica.outbox.pruneHistory(expiryTime);
      const fileIds = [
        ...downloadKeys.map((key) => key.split('/')[2]!),
        ...changes.flatMap((change) => getMediaAddress(change) ?? []).map(toMediaId),
      ];
      if (fileIds.length === 0) return;
      const neededAddresses = [
        ...this.listPrintedImages().map((image) => image.address),
        ...replica.outbox.changes.flatMap((change) => getMediaAddress(change) ?? []),
      ];
      const neededIds = new Set(neededAddresses.map(toMediaId));
      for (const fileId of fileIds) if (!neededIds.has(fileId)) await files.deleteFile(fileId);
      await replica.storage.removeValues(downloadKeys);
    });
  }

  /** Returns whether every download succeeded. */
  private async prefetchUpToCursor(): Promise<boolean> {
    const { replica } = this.context;
    const { checkpoint } = replica;
    const [{ cursor, mediaCursor, restoreGeneration }, allImages] = await replica.runExclusive(
      async () => [checkpoint.values, this.listPrintedImages()] as const,
    );
    const images = allImages.filter((image) => image.version > mediaCursor);
    if (!(await this.downloadImages(images))) return false;
    this.prefetchedCursor = cursor;
    await replica.runExclusive(async () => {
      const isSameGeneration = checkpoint.values.restoreGeneration === restoreGeneration;
      if (images.length > 0 && isSameGeneration) await checkpoint.update({ mediaCursor: cursor });
    });
    return true;
  }

  /** Returns the logo, then the signatures from newest to oldest. */
  private listPrintedImages(): PrintedImage[] {
    const { workspace, records } = this.context.replica.view.store.getState();
    const images: PrintedImage[] = [];
    for (const { signatureUrl, version } of records.job.values()) {
      if (signatureUrl) images.push({ address: signatureUrl, version });
    }
    if (workspace?.logoUrl) images.push({ address: workspace.logoUrl, version: workspace.version });
    return images.reverse();
  }

  /** Returns whether every image is now local. Gives up when the connection seems lost. */
  private async downloadImages(images: PrintedImage[]): Promise<boolean> {
    let isComplete = true;
    let failureCount = 0;
    for (const { address } of images) {
      try {
        await this.downloadIfAbsent(toMediaId(address), address);
        failureCount = 0;
      } catch {
        isComplete = false;
        if (++failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
      }
    }
    return isComplete;
  }

  /** Returns whether the file was absent. */
  private async downloadIfAbsent(fileId: string, path: string): Promise<boolean> {
    if (await this.context.files.hasFile(fileId)) return false;
    const download =
      this.pendingDownloads.get(fileId) ??
      this.download(fileId, path).finally(() => this.pendingDownloads.delete(fileId));
    this.pendingDownloads.set(fileId, download);
    await download;
    return true;
  }

  private async download(fileId: string, path: string): Promise<void> {
    const { api, files, signal } = this.context;
    if (signal.aborted) throw new ReplicaClosedError();
    await api.download(path, (request) => files.downloadFile(fileId, request));
    // The user's files may have been erased meanwhile.
    if (signal.aborted) await files.deleteFile(fileId);
  }

  private recordDownload(fileId: string): void {
    const { replica, ports, signal } = this.context;
    const time = replica.checkpoint.estimateServerTime(ports.clock.getTime());
    const key = `${DOWNLOAD_PREFIX}${time}/${fileId}`;
    if (signal.aborted) return;
    replica.runExclusive(() => replica.storage.writeValues([[key, true]])).catch(ports.reportError);
  }
}
