/** What the app needs from its host. An entry point passes the implementations to `registerApp`. */
import type { ComponentType } from 'react';
import type { ViewInstance } from 'react-native';

import type { PermissionState } from '../shared/permissions';
import type { Billing } from './billing';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Copies of picked files that wait for upload. A file's key stays valid across restarts. */
export interface PendingFiles {
  addFile(uri: string): Promise<string>;
  getFileUri(fileKey: string): Promise<string>;
  /** Sends the file as the multipart field `file`. Rejects only when there is no response. */
  uploadFile(fileKey: string, request: UploadRequest): Promise<{ status: number; body: string }>;
  deleteFile(fileKey: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export interface FileSharing {
  /** Returns the URI of a temporary PNG of `view`. */
  captureView(view: ViewInstance): Promise<string>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  requestSavePermission(): Promise<PermissionState>;
  saveImage(uri: string): Promise<void>;
}

export interface QrCameraViewProps {
  isTorchOn: boolean;
  onScan: (content: string) => void;
  onError: () => void;
}

export interface QrCamera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  View: ComponentType<QrCameraViewProps>;
}

export interface DatePickerProps {
  /** In local time, like the date that `onSelect` receives. */
  value: Date;
  onSelect: (date: Date) => void;
  onClose: () => void;
}

export type LiveSocket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

export interface CrashReporter {
  /** Starts to report crashes and uncaught errors. */
  startReporting(): void;
  /** Records a non-fatal error. Call it through `reportUnexpectedError`, which redacts `error`. */
  recordError(error: Error): void;
}

export interface Services {
  /** The origin of the API and of memorial links. */
  appOrigin: string;
  fetch(request: Request): Promise<Response>;
  openWebSocket(url: string): LiveSocket;
  deleteCachedImages(urls: string[]): Promise<void>;
  /** Prevents the cached ones of `urls` from expiring. */
  renewCachedImages(urls: string[]): Promise<void>;
  billing: Billing;
  crashReporter: CrashReporter;
  secureStorage: SecureStorage;
  pendingFiles: PendingFiles;
  fileSharing: FileSharing;
  qrCamera: QrCamera;
  DatePicker: ComponentType<DatePickerProps>;
  /** Resolves when the page has closed or has redirected to `returnUrl`. */
  openPaymentPage(url: string, returnUrl: string): Promise<unknown>;
}

let registeredServices: Services | undefined;

export function setServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices was called before setServices.');
  return registeredServices;
}
