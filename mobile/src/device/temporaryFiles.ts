import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

/** Folders of the cache: ours, and those where Expo's modules leave their files. */
const FOLDERS = ['Outgoing', 'Print', 'ImagePicker', 'Contacts'] as const;

export const cacheFolder = (name: (typeof FOLDERS)[number]) => new Directory(Paths.cache, name);

export function createTemporaryFolder(): Directory {
  const folder = new Directory(cacheFolder('Outgoing'), randomUUID());
  folder.create({ intermediates: true });
  return folder;
}

export function removeFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

export const removeTemporaryFiles = (): void => FOLDERS.map(cacheFolder).forEach(removeFolder);
