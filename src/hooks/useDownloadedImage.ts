import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../contexts/RuntimeContext';
import type { LocalFile } from '../services/platform/types';

/** Downloads an upload once into the private cache. Image's own loader could not refresh an expired token. */
export function useDownloadedImage(url: string | undefined): UseQueryResult<LocalFile> {
  const { fileTransfer } = useRuntime();
  return useQuery({
    queryKey: [url],
    queryFn: url ? () => fileTransfer.download(url, `${url.split('/').pop()}.jpg`) : skipToken,
    staleTime: Infinity,
  });
}
