import type { ImageSource } from 'expo-image';
import { selectToken } from '@/store/sign-in';
import { useServices } from './use-services';
import { useAppSelector } from './use-store';

/** The server shows an image only to those who may see it, so the request carries the token. */
export function useServerImage(path: string | null | undefined): ImageSource | undefined {
  const { serverUrl } = useServices();
  const token = useAppSelector(selectToken);
  if (!path) return undefined;
  return { uri: serverUrl + path, headers: { Authorization: `Bearer ${token}` } };
}
