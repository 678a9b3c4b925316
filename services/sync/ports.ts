export type Unsubscribe = () => void;

export interface Connectivity {
  /** Calls `listener` with the current state, possibly later, and then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ForegroundState {
  /** Calls `listener` on every change. The app starts in the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Returns Unix milliseconds. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection attempt fails. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;

/** Returns a random UUID in lower case. */
export type CreateId = () => string;
