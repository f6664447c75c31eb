import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

export interface Read<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

/** A screen that is out of sight reads again when it comes back, so that a tap pays only for what it shows. */
export function useRead<Data>(read: Read<Data>): UseQueryResult<Data> {
  return useQuery({ ...read, subscribed: useIsFocused(), placeholderData: keepPreviousData });
}
