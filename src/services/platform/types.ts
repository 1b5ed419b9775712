import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType, Ref } from 'react';

export type Unsubscribe = () => void;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A file on this device. */
export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
}

export interface BuildConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(frame: string): void;
  onClose(): void;
}

export interface SocketConnection {
  send(frame: string): void;
  close(): void;
}

export type OpenSocket = (
  url: string,
  protocols: string[],
  handlers: SocketHandlers,
) => SocketConnection;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Holds one secret value. */
export interface SecureStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Calls listener with the current state and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type PermissionName = 'location' | 'camera' | 'photos' | 'notifications';

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocationService {
  /** Rejects when there is no fix in time. The caller requests the permission first. */
  getCurrentPosition(): Promise<Coordinates>;
  /** Keeps reporting in the background, also while the phone does not move. */
  watchPosition(onPosition: (position: Coordinates) => void, onError: () => void): Unsubscribe;
}

export type DocumentKind = 'pdf' | 'spreadsheet';

/** Each picker resolves with null when the user cancels. */
export interface Pickers {
  /** Resolves with an upright JPEG of about 300 KB, whatever the source's format. */
  pickPhoto(): Promise<LocalFile | null>;
  pickDocument(kind: DocumentKind): Promise<LocalFile | null>;
}

export interface CameraHandle {
  /** Resolves with an upright JPEG of about 300 KB. */
  capturePhoto(): Promise<LocalFile>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onError(): void;
}

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

export interface UploadRequest extends TransferRequest {
  /** Sent as the multipart part named `file`. */
  file: LocalFile;
  fields: Record<string, string>;
  onProgress?(fraction: number): void;
}

export interface DownloadRequest extends TransferRequest {
  fileName: string;
}

/** Transfers resolve for every HTTP status, and reject only when the network fails. */
export interface FileService {
  /** The system can delete a picked or captured file when storage is low. */
  exists(file: LocalFile): Promise<boolean>;
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Writes the response to the app's private cache. */
  download(request: DownloadRequest): Promise<{ status: number; file: LocalFile }>;
  /** Shows file in another app. Rejects when no installed app can. */
  open(file: LocalFile): Promise<void>;
  /** Deletes downloaded, picked and captured files. */
  clearCache(): Promise<void>;
}

export interface MapPin extends Coordinates {
  id: string;
  kind: 'provider' | 'selected' | 'pickup' | 'destination' | 'taxi' | 'ambulance';
  label: string;
}

/** The map fills its parent. */
export interface MapViewProps {
  pins: MapPin[];
  /** The camera fits these points, at least one, and moves again only when their values change. */
  focusPoints: Coordinates[];
  /** Height of a card that covers the top of the map. */
  topInset?: number;
  /** Height of a panel that covers the bottom of the map. */
  bottomInset?: number;
  onPinPress?(pinId: string): void;
  onMapPress?(position: Coordinates): void;
}

/** Values are wall-clock strings, `YYYY-MM-DD` or `HH:mm`, so the device's time zone has no effect. */
export interface DateTimePickerProps {
  isOpen: boolean;
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface LocalNotification {
  id: string;
  /** `urgent` rings and vibrates, also while the app is open. */
  channel: 'updates' | 'reminders' | 'urgent';
  /** Visible on the lock screen, so it names no provider, drug or condition. */
  title: string;
  body: string;
  data?: Record<string, string>;
}

export interface NotificationService {
  show(notification: LocalNotification): Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: LocalNotification, timestamp: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPresses(listener: (data: Record<string, string>) => void): Unsubscribe;
}

export interface ForegroundTask {
  /** `location` serves an online driver; `connection` a provider on duty or a client awaiting an ambulance. */
  kind: 'location' | 'connection';
  title: string;
  body: string;
}

/** Keeps JavaScript and the socket running while the screen is locked. */
export interface ForegroundService {
  /** False on iOS, where start and stop have no effect. */
  isSupported: boolean;
  start(task: ForegroundTask): Promise<void>;
  stop(): Promise<void>;
}

export interface ExternalApps {
  callPhone(phone: string): Promise<void>;
  openMap(position: Coordinates): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface CrashReporter {
  setUser(user: { id: string; role: string } | null): void;
  reportError(error: Error): void;
}

/** Everything that the app needs from its platform. The entry point hands it to App. */
export interface PlatformServices {
  config: BuildConfig;
  httpAdapter: CreateAxiosDefaults['adapter'];
  openSocket: OpenSocket;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  permissions: Permissions;
  location: LocationService;
  pickers: Pickers;
  files: FileService;
  notifications: NotificationService;
  foregroundService: ForegroundService;
  externalApps: ExternalApps;
  crashReporter: CrashReporter;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null on an Android build without a Maps key. */
  MapView: ComponentType<MapViewProps> | null;
}
