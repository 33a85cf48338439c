import { useQuery } from '@tanstack/react-query';
import type { DishScan } from '@zestover/core';
import { FramedImage, type FrameSize } from '../../components/FramedImage';
import { useAccount } from '../../hooks/contexts';

const KEPT_IN_MEMORY_MS = 5 * 60_000;

function asDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

/** Fetched through the API client, since the server gives a photo only to its owner. */
export function DishPhoto({ scan, size }: { scan: DishScan; size: FrameSize }) {
  const { api } = useAccount();
  const id = scan.imageRef.slice(scan.imageRef.lastIndexOf('/') + 1);
  const photo = useQuery({
    queryKey: ['photo', id],
    queryFn: () => api('getPhoto', { params: { id } }).then(asDataUri),
    staleTime: 'static',
    gcTime: KEPT_IN_MEMORY_MS,
  });
  return <FramedImage size={size} uri={photo.data} placeholder="fork-and-knife-with-plate" />;
}
