import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../contexts/RuntimeContext';
import type { LocalFile } from '../services/platform/types';

/** Downloads an upload once into the private cache. Image's own loader could not refresh an expired token. */
export function useDownloadedImage(url: string): UseQueryResult<LocalFile> {
  const { fileTransfer } = useRuntime();
  return useQuery({
    queryKey: [url],
    queryFn: () => fileTransfer.download(url, `${url.split('/').pop()}.jpg`),
    staleTime: Infinity,
  });
}
