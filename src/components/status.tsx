import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import GitMerge from 'lucide-react-native/icons/git-merge';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import GitPullRequestClosed from 'lucide-react-native/icons/git-pull-request-closed';
import GitPullRequestDraft from 'lucide-react-native/icons/git-pull-request-draft';
import { StyleSheet, View } from 'react-native';
import type { ItemKind, ItemStatus } from '@/domain/item';
import { Icon } from './Icon';
import { Pill } from './pills';
import { t } from './strings';

interface Props {
  kind: ItemKind;
  status: ItemStatus;
}

const pullGlyphs = {
  open: GitPullRequest,
  closed: GitPullRequestClosed,
  merged: GitMerge,
  draft: GitPullRequestDraft,
};

function glyphOf({ kind, status }: Props) {
  if (kind === 'pull') return pullGlyphs[status];
  return status === 'closed' ? CircleCheck : CircleDot;
}

export const statusName = (status: ItemStatus) => t(status);

/** Sized to line up with a card's title. */
export function StatusIcon(props: Props) {
  return (
    <View collapsable={false} role="img" aria-label={statusName(props.status)} style={styles.icon}>
      <Icon glyph={glyphOf(props)} ink={props.status} />
    </View>
  );
}

export function StatusPill(props: Props) {
  return <Pill text={statusName(props.status)} hue={props.status} icon={glyphOf(props)} />;
}

const styles = StyleSheet.create({ icon: { paddingTop: 1 } });
