/** For a read of the device: it runs offline, once for each key, and is dropped at unmount. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  retry: false,
  gcTime: 0,
  staleTime: Infinity,
  structuralSharing: false,
} as const;
