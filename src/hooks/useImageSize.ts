import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import type { Size } from '../types/geometry';

/** The pixel size of the image at `uri`, or `missing` when it cannot be loaded. */
export function useImageSize(uri: string): Size | 'loading' | 'missing' {
  const [size, setSize] = useState<Size | 'loading' | 'missing'>('loading');

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize({ width, height }),
      () => setSize('missing'),
    );
  }, [uri]);

  return size;
}
