import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '~/shared/services';

import { LOCAL_QUERY_OPTIONS } from '~/shared/storage';
import { readContacts } from '../api/readContacts';

/** Asks for the permission once. While it is denied, checks again on each return from Settings. */
export function useDeviceContacts() {
  const { contacts, appState } = useServices();
  // The system's prompt itself causes a foreground event, so a second request would loop.
  const hasRequestedRef = useRef(false);
  const query = useQuery({
    queryKey: ['deviceContacts'],
    queryFn: () => {
      const shouldRequestPermission = !hasRequestedRef.current;
      hasRequestedRef.current = true;
      return readContacts(contacts, shouldRequestPermission);
    },
    ...LOCAL_QUERY_OPTIONS,
  });
  const { data, refetch } = query;

  useEffect(() => {
    if (data === null) return appState.subscribeToForeground(() => void refetch());
  }, [appState, data, refetch]);

  return query;
}
