import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** `useQuery` for a screen. While another screen or tab covers it, it makes no request; it refetches when shown. */
export function useScreenQuery<Response, Data = Response>(
  options: UseQueryOptions<Response, Error, Data>,
): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
