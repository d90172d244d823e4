import { Image, type ImageProps } from 'expo-image';

/** A photo or a thumbnail, from a local file or the server. */
export function MediaImage({ uri, ...props }: Omit<ImageProps, 'source'> & { uri: string }) {
  // The query holds a signature that changes daily, while the picture stays the same.
  const [cacheKey] = uri.split('?');
  return <Image source={{ uri, cacheKey }} cachePolicy="memory-disk" {...props} />;
}
