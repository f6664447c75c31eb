import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useLocale } from '@/i18n/LocaleProvider';
import { Button } from './Button';
import { CopyDetails } from './CopyDetails';
import { EmptyState } from './EmptyState';
import { Body } from './Screen';

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Reads take a frame or two, so nothing is drawn meanwhile: a spinner would only flicker. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement | null {
  const { t } = useLocale();
  if (query.isError) {
    return (
      <Body>
        <EmptyState icon="error-outline" title={t('failure.readTitle')} text={t('failure.readText')}>
          <Button title={t('common.retry')} onPress={query.refetch} testID="retry" />
          <CopyDetails />
        </EmptyState>
      </Body>
    );
  }
  return query.data === undefined ? null : <>{children(query.data)}</>;
}
