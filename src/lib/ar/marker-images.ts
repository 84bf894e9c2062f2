import type { MarkerTarget } from '@/services/ar';
import { getServices } from '@/services/registry';

/** Returns the local URI of a marker's image. The image never changes, so it is downloaded once. */
export async function storeMarkerImage({ id, imageUrl }: MarkerTarget): Promise<string> {
  const { files } = getServices();
  const path = `document/markers/${id}.png` as const;
  if (!(await files.getUri(path))) await files.download(imageUrl, path, {});
  const uri = await files.getUri(path);
  if (!uri) throw new Error(`The server refused the image of marker ${id}.`);
  return uri;
}
