import { shallow } from 'zustand/vanilla/shallow';

import { toMediaId } from '@/models/mediaAddress';
import { type ApiError, isContentRefusal, NetworkError } from '@/services/api/errors';
import { uploadPhoto } from '@/services/api/generated/sdk.gen';
import type { UploadState } from '@/stores/outboxStore';

import { calculateRetryDelayMs, calculateTimeoutMs } from './backoff';
import { getMediaAddress, isTemporarilyRejected } from './OutboxChange';
import { storeRejections, toRefusalResult } from './push';
import type { SyncContext } from './SyncContext';

const MAX_RETRY_COUNT = 6;
const MAX_RETRY_DELAY_MS = 60_000;
/** A photo needs longer than a JSON request on a weak signal. */
const UPLOAD_TIMEOUT_MS = 60_000;

interface Upload {
  state: UploadState;
  failureCount: number;
  /** Set while the upload waits for its next attempt. */
  cancelDelay?: () => void;
}

/** Uploads the files that outbox changes wait for, one at a time. The outbox is its queue. */
export class Uploader {
  private readonly uploads = new Map<string, Upload>();
  private isRunning = false;
  /** Sets the timeout. It describes the link, so it lasts until no upload is waiting. */
  private networkFailureCount = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly onUploaded: () => void,
  ) {}

  isUploaded(address: string): boolean {
    return this.uploads.get(address)?.state === 'uploaded';
  }

  /** Starts the uploads that are due. Call when the outbox or the connection has changed. */
  resume(): void {
    this.publish();
    if (this.isRunning) return;
    const address = this.findDueAddress();
    if (address === undefined) return;
    this.isRunning = true;
    void this.attemptUpload(address)
      .catch(this.context.ports.reportError)
      .finally(() => {
        this.isRunning = false;
        this.resume();
      });
  }

  /** Makes the upload due again with all of its retries, even if it has succeeded. */
  restart(address: string): void {
    const upload = this.uploads.get(address);
    if (upload?.state === 'uploading') return;
    upload?.cancelDelay?.();
    this.uploads.delete(address);
    this.resume();
  }

  restartAll({ includeUploaded = false } = {}): void {
    for (const address of [...this.uploads.keys()]) {
      if (includeUploaded || !this.isUploaded(address)) this.restart(address);
    }
    this.resume();
  }

  private findDueAddress(): string | undefined {
    const { replica, signal } = this.context;
    if (signal.aborted || !replica.statusStore.getState().isOnline) return undefined;
    for (const change of replica.outboxStore.getState().changes) {
      const address = getMediaAddress(change);
      if (address === null || (change.rejection && !isTemporarilyRejected(change))) continue;
      const upload = this.uploads.get(address);
      if (!upload || (upload.state === 'pending' && !upload.cancelDelay)) return address;
    }
    return undefined;
  }

  private async attemptUpload(address: string): Promise<void> {
    const upload = this.uploads.get(address) ?? { state: 'pending', failureCount: 0 };
    this.uploads.set(address, upload);
    upload.state = 'uploading';
    this.publish();
    try {
      await this.sendFile(toMediaId(address));
      upload.state = 'uploaded';
      this.onUploaded();
    } catch (error) {
      upload.state = 'failed';
      if (this.context.signal.aborted) return;
      if (error instanceof NetworkError) this.networkFailureCount += 1;
      if (isContentRefusal(error)) await this.rejectChanges(address, error);
      else if (++upload.failureCount <= MAX_RETRY_COUNT) this.scheduleRetry(upload);
    }
  }

  /** Without a local file there is nothing to send, and the server decides on the change. */
  private async sendFile(id: string): Promise<void> {
    const { api, files, signal } = this.context;
    const file = await files.getUploadPart(id);
    if (!file) return;
    // The generated serializer would turn React Native's file part into JSON.
    const formData = new FormData();
    formData.append('id', id);
    formData.append('file', file);
    await uploadPhoto({
      client: api.client,
      body: { id, file },
      bodySerializer: () => formData,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: calculateTimeoutMs(this.networkFailureCount, UPLOAD_TIMEOUT_MS),
      signal,
    });
  }

  private scheduleRetry(upload: Upload): void {
    const delayMs = calculateRetryDelayMs(upload.failureCount, MAX_RETRY_DELAY_MS);
    upload.state = 'pending';
    upload.cancelDelay = this.context.ports.clock.startTimer(() => {
      upload.cancelDelay = undefined;
      this.resume();
    }, delayMs);
  }

  private rejectChanges(address: string, error: ApiError): Promise<void> {
    const { replica } = this.context;
    return replica.runExclusive(() => {
      const changes = replica.outbox.changes.filter((each) => getMediaAddress(each) === address);
      const results = changes.map((change) => toRefusalResult(change, error));
      return storeRejections(this.context, results);
    });
  }

  private publish(): void {
    const { outboxStore } = this.context.replica;
    const { changes, uploadStates: previousStates } = outboxStore.getState();
    const uploadStates = new Map<string, UploadState>();
    for (const change of changes) {
      const address = getMediaAddress(change);
      if (address === null) continue;
      const initialState = change.rejection ? 'failed' : 'pending';
      uploadStates.set(address, this.uploads.get(address)?.state ?? initialState);
    }
    if (uploadStates.size === 0) this.networkFailureCount = 0;
    if (!shallow(uploadStates, previousStates)) outboxStore.setState({ uploadStates });
  }
}
