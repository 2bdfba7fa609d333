import { clear, createStore, del, setMany, values } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import type { ScreenshotAsset } from '../../src/services/PhotoLibrary';

export interface NewPhoto {
  name: string;
  image: Blob;
  createdAtMs: number;
}

type StoredPhoto = NewPhoto & ScreenshotAsset;

export interface Photo extends StoredPhoto {
  uri: string;
}

const photoTable = createStore('winnow-preview-photos', 'photos');

/** The device's photos, newest first. IndexedDB keeps them across reloads. */
export const usePhotoStore = create<{ photos: Photo[] }>()(() => ({
  photos: [],
}));

function publishPhotos(storedPhotos: StoredPhoto[]): void {
  const addedPhotos = storedPhotos.map(photo => ({
    ...photo,
    uri: URL.createObjectURL(photo.image),
  }));
  usePhotoStore.setState(({ photos }) => ({
    photos: [...addedPhotos, ...photos].sort(
      (first, second) => second.createdAtMs - first.createdAtMs,
    ),
  }));
}

export async function loadPhotos(): Promise<void> {
  publishPhotos(await values<StoredPhoto>(photoTable));
}

export async function addPhotos(newPhotos: NewPhoto[]): Promise<void> {
  const storedPhotos = newPhotos.map(photo => ({ ...photo, id: createUuid() }));
  await setMany(
    storedPhotos.map(photo => [photo.id, photo]),
    photoTable,
  );
  publishPhotos(storedPhotos);
}

export async function deletePhoto(id: string): Promise<void> {
  await del(id, photoTable);
  usePhotoStore.setState(({ photos }) => ({
    photos: photos.filter(photo => photo.id !== id),
  }));
}

export async function deleteAllPhotos(): Promise<void> {
  await clear(photoTable);
  usePhotoStore.setState({ photos: [] });
}
