import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useActiveShop } from '~/entity/auth';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { getRetryDelay } from '~/shared/sync';

import { downloadMissingImages } from '../api/downloadMissingImages';

/**
 * Fetches the logo and signature when a pull brings new ids, and retries until it succeeds.
 * Callers share one download. Returns whether it has finished.
 */
export function useImageDownload(): boolean {
  const services = useServices();
  const shop = useActiveShop();
  const isOnline = useStore(shop.scheduler.status, (status) => status.isOnline);
  const { logoFileId, signatureFileId } = useShopStore().shop;
  const currentIds = [logoFileId, signatureFileId].filter((fileId) => fileId !== null);
  return useQuery({
    // With `isOnline` in the key, a reconnection starts again without the retry delay.
    queryKey: ['imageDownload', currentIds, isOnline],
    queryFn: () => downloadMissingImages(services, shop, currentIds).then(() => null),
    enabled: isOnline && currentIds.length > 0,
    networkMode: 'always',
    retry: true,
    retryDelay: (attemptIndex) => getRetryDelay(attemptIndex + 1),
    staleTime: Infinity,
    gcTime: 0,
  }).isSuccess;
}
