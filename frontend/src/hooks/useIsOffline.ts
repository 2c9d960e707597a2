import { selectIsOffline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
