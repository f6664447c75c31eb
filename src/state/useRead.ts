import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type QueryMeta,
  type UseQueryResult,
} from '@tanstack/react-query';

export interface Read<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

/** Tells `readAgain` whether a query's screen is the one in sight. */
export const useScreenMeta = (): QueryMeta => ({ isOnScreen: useNavigation().isFocused });

/** A screen's read from SQL. It is read again after every write. */
export const useRead = <Data>(read: Read<Data>): UseQueryResult<Data> =>
  useQuery({ ...read, meta: useScreenMeta(), placeholderData: keepPreviousData });
