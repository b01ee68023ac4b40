import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFailure } from '@/domain/failure';
import { space } from '@/styles';
import { useLinkIsDown } from './LinkBars';
import { FailureNotice } from './Notice';
import { ErrorState, LoadingState } from './states';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A query's data, or why there is none. Saved data stays when a refresh fails, unless the thing is gone. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const linkIsDown = useLinkIsDown();
  const retry = () => void refetch();
  if (data === undefined || isFailure(error, 'notFound')) {
    return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
  }
  return (
    <>
      {Boolean(error) && !linkIsDown && (
        <View style={styles.notice}>
          <FailureNotice error={error} onRetry={retry} />
        </View>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.gutter } });
