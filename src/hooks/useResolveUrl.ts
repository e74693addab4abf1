import { useServices } from './useRuntime';

/** Returns a function that makes one of the API's root-relative URLs absolute. */
export function useResolveUrl(): (path: string | null) => string | null {
  const { apiBaseUrl } = useServices();
  return path => (path === null ? null : apiBaseUrl + path);
}
