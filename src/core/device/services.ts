import type { ComponentType } from 'react';

import type { PushGateway } from '../push/pushGateway';

export type TokenStore = {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type CacheStore = {
  getItem: (key: string) => Promise<string | null>;
  /** The system can purge an item unless it `isDurable`. A durable item can reach the phone's backup. */
  setItem: (key: string, value: string, options?: { isDurable: boolean }) => Promise<void>;
  clear: () => Promise<void>;
};

export type CrashReporter = { recordError: (error: Error) => void };

/** Has no name, because Android reports a picked document's ID, such as `msf:42`, as its name. */
export type PickedFile = { uri: string; bytes: Uint8Array<ArrayBuffer> };
export type PickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'permission_denied' | 'too_large' };
export type ImageLimits = { maxEdgePixels: number; maxByteCount: number; isSquare?: boolean };
export type ImageOptions = ImageLimits & { source: 'camera' | 'library' };

export type FileService = {
  /** Returns a JPEG or PNG that is resized and compressed to within the limits of `options`. */
  pickCompressedImage: (options: ImageOptions) => Promise<PickResult>;
  /** Returns, once, the picture of a `pickCompressedImage` call during which Android ended the app. */
  recoverPickedImage: (limits: ImageLimits) => Promise<PickResult>;
  pickPdf: (options: { maxByteCount: number }) => Promise<PickResult>;
  /** Offers every file type, because banks give their statements wrong extensions. */
  pickSpreadsheet: (options: { maxByteCount: number }) => Promise<PickResult>;
  /**
   * Prints `html` to an A4 PDF and opens the share sheet. `fileName` includes the extension. iOS ignores the
   * margin of `@page`, so `marginPoints` repeats it.
   */
  sharePdf: (options: { html: string; fileName: string; marginPoints?: number }) => Promise<void>;
  /** Takes bytes, because decoding a response as text drops the byte order mark that Excel needs. */
  shareCsv: (options: { bytes: Uint8Array<ArrayBuffer>; fileName: string }) => Promise<void>;
  /** Deletes the picked, printed and exported files. */
  deleteTemporaryFiles: () => void;
};

/** Open while it is mounted. Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export type DatePickerProps = {
  title: string;
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onClose: () => void;
};

/** Everything that differs between a release, a development build, the browser preview and a test. */
export type Services = {
  apiBaseUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  tokenStore: TokenStore;
  cacheStore: CacheStore;
  pushGateway: PushGateway;
  crashReporter: CrashReporter;
  fileService: FileService;
  openSystemSettings: () => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
};

let installedServices: Services | undefined;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) throw new Error('getServices was called before installServices');
  return installedServices;
}
