import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { DocumentKind, LocalFile, Pickers } from '../types';
import {
  convertUriToPath,
  deleteIfPresent,
  deleteTemporaryFiles,
  moveIntoCache,
} from './fileCache';
import { MAX_PHOTO_SIDE_PX, PHOTO_METADATA, PHOTO_QUALITY, saveAsJpeg } from './photoEncoding';

/** The image picker re-encodes every other format as a JPEG with an EXIF orientation, HEIC included. */
const UNCONVERTED_TYPES = ['image/png', 'image/gif'];

/** On Android the image picker also writes a full-size copy with its EXIF data, and does not return its path. */
const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

const typesByDocumentKind: Record<DocumentKind, string[]> = {
  pdf: [types.pdf],
  // Android apps also label a CSV file as plain text or as an .xls workbook.
  spreadsheet: [types.xlsx, types.csv, types.xls, types.plainText].flat(),
};

async function pickPhoto(): Promise<LocalFile | null> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_PHOTO_SIDE_PX,
    maxHeight: MAX_PHOTO_SIDE_PX,
    quality: PHOTO_QUALITY,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  const { uri, type = '', width = 0 } = assets?.[0] ?? {};
  if (!uri) {
    throw new Error(`image picker failed with errorCode ${errorCode}`);
  }
  const path = convertUriToPath(uri);
  try {
    // The picker returns a file that it cannot decode unchanged, such as HEIC before Android 9.
    if (width <= 0) {
      throw new Error(`cannot decode an image of type ${type}`);
    }
    // nitro-image ignores the EXIF orientation on Android, so a JPEG must not pass through it.
    return UNCONVERTED_TYPES.includes(type)
      ? await saveAsJpeg(await Images.loadFromFileAsync(path))
      : { ...PHOTO_METADATA, uri: await moveIntoCache(uri, PHOTO_METADATA.name) };
  } finally {
    await deleteIfPresent(path);
    await deleteTemporaryFiles(IMAGE_PICKER_FILE_PREFIX);
  }
}

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

async function pickDocument(kind: DocumentKind): Promise<LocalFile | null> {
  const [document] = await pick({ type: typesByDocumentKind[kind] }).catch(ignoreCancellation);
  if (!document) {
    return null;
  }
  // Access to the picked URI is temporary, and a retried upload reads the file again.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: kind }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`cannot copy the picked document: ${copy.copyError}`);
  }
  const name = document.name ?? kind;
  return {
    uri: await moveIntoCache(copy.localUri, name),
    name,
    contentType: kind === 'pdf' ? 'application/pdf' : (document.type ?? 'application/octet-stream'),
  };
}

export const pickers: Pickers = { pickPhoto, pickDocument };
