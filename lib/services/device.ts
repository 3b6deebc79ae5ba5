import type { Coordinates } from '@/domain/model/carPark';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type LocationResult =
  { status: 'granted'; position: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

/** Location is optional, so neither method rejects. */
export interface LocationService {
  /** Prompts for permission if needed. */
  requestPosition(): Promise<LocationResult>;
  hasPermission(): Promise<boolean>;
}

export type PhotoResult =
  { status: 'saved'; fileName: string } | { status: 'denied' } | { status: 'cancelled' };

/** File names are relative, because the path of the documents directory changes between iOS app updates. */
export interface PhotoService {
  /** Opens the camera and saves a JPEG within the upload size limit. */
  takePhoto(): Promise<PhotoResult>;
  /** Resolves to null if the file does not exist. */
  readBase64(fileName: string): Promise<string | null>;
  deletePhoto(fileName: string): Promise<void>;
}

export interface TextFile {
  name: string;
  text: string;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickTextFile(): Promise<TextFile | null>;
  shareCsv(fileName: string, csv: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  shareText(message: string): Promise<void>;
}
