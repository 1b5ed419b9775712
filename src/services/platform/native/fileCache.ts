import BlobUtil from 'react-native-blob-util';
import { createRandomId } from '../../../utils/randomId';

const FILE_SCHEME = 'file://';

/** Holds every downloaded, picked and captured file, so that signing out can delete them all. */
const CACHE_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/user-files`;

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_LENGTH = 60;

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

/** Makes a user's file name safe in a path and in a multipart header. A long name loses its middle. */
export function sanitizeFileName(fileName: string): string {
  const characters = Array.from(fileName.replace(/[/\\"?#%\r\n]/g, '_'));
  characters.splice(MAX_FILE_NAME_LENGTH / 2, characters.length - MAX_FILE_NAME_LENGTH);
  return characters.join('');
}

/** Returns the path of fileName in the cache. It creates the directory, which the system can delete at any time. */
export async function prepareCachePath(fileName: string): Promise<string> {
  // mkdir rejects when the directory exists, and a prior check would race with parallel downloads.
  await BlobUtil.fs.mkdir(CACHE_DIRECTORY).catch(async (error: unknown) => {
    if (!(await BlobUtil.fs.exists(CACHE_DIRECTORY))) {
      throw error;
    }
  });
  return `${CACHE_DIRECTORY}/${sanitizeFileName(fileName)}`;
}

export function prepareUniqueCachePath(fileName: string): Promise<string> {
  return prepareCachePath(`${createRandomId()}-${fileName}`);
}

/** Moves a picker's temporary file into the cache, and returns its new URI. */
export async function moveIntoCache(uri: string, fileName: string): Promise<string> {
  const path = await prepareUniqueCachePath(fileName);
  await BlobUtil.fs.mv(convertUriToPath(uri), path);
  return convertPathToUri(path);
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

/** Deletes the files that a library has left beside CACHE_DIRECTORY, where clearCache does not look. */
export async function deleteTemporaryFiles(namePrefix: string): Promise<void> {
  const { CacheDir } = BlobUtil.fs.dirs;
  const fileNames = (await BlobUtil.fs.ls(CacheDir)).filter(name => name.startsWith(namePrefix));
  await Promise.all(fileNames.map(name => BlobUtil.fs.unlink(`${CacheDir}/${name}`)));
}

export function clearCache(): Promise<void> {
  return deleteIfPresent(CACHE_DIRECTORY);
}
