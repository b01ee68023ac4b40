import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePen from 'lucide-react-native/icons/file-pen';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Loaded, openInBrowserAction, openTarget, PagedList, Screen, Text } from '@/components';
import { splitMessage, type CommitDetail } from '@/domain/commit';
import { shortSha } from '@/domain/pull';
import { webPathTo } from '@/domain/target';
import { absoluteTime } from '@/locales/time';
import { commitQuery } from '@/queries/commits';
import { useForgeQuery } from '@/queries/useForgeQuery';
import { space } from '@/styles';
import { t } from '../strings';

const looks = {
  added: { glyph: FilePlus, ink: 'open' },
  removed: { glyph: FileMinus, ink: 'closed' },
  modified: { glyph: FilePen, ink: 'muted' },
} as const;

function CommitFacts({ commit }: { commit: CommitDetail }) {
  const { subject, body } = splitMessage(commit.message);
  return (
    <View style={styles.facts}>
      <Text variant="header" role="heading" selectable maxFontSizeMultiplier={1.5}>
        {subject}
      </Text>
      {body ? <Text selectable>{body}</Text> : null}
      <Text ink="muted">{`${commit.authorName} • ${absoluteTime(commit.date)}`}</Text>
      <Text variant="code" ink="muted" selectable>
        {commit.sha}
      </Text>
      <Text variant="strong" ink="muted" role="heading" style={styles.count}>
        {t('changed', { count: commit.files.length })}
      </Text>
    </View>
  );
}

export function CommitScreen({ repo, sha }: { repo: string; sha: string }) {
  const query = useForgeQuery(commitQuery(repo, sha));
  return (
    <Screen
      showsItem
      title={t('commit', { sha: shortSha(sha) })}
      subtitle={repo}
      actions={[openInBrowserAction(webPathTo({ type: 'commit', repo, sha }))]}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(commit) => (
          <PagedList
            list={{ rows: commit.files, loading: false, error: null, refresh: query.refetch }}
            header={<CommitFacts commit={commit} />}
            keyOf={(file) => `${file.change}:${file.path}`}
            renderRow={({ path, change }) => (
              <Card
                leading={<Icon {...looks[change]} />}
                onPress={
                  change === 'removed'
                    ? undefined
                    : () => openTarget({ type: 'file', repo, path, ref: commit.sha })
                }
              >
                <View style={styles.file}>
                  <Text>{path}</Text>
                  <Text ink="muted">{t(change)}</Text>
                </View>
              </Card>
            )}
            empty={{ icon: FilePen, title: t('noFiles') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  file: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  count: { marginTop: space.md },
});
