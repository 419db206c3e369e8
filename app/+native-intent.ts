import { areLinksBlocked } from '@/hooks/useLinkBlocker';

/** expo-router calls this for each link from the system. Null ignores the link. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return areLinksBlocked() ? null : path;
}
