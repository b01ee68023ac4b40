import ExternalLink from 'lucide-react-native/icons/external-link';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { Card, Icon, ListGap, PagedList, Pill, Text } from '@/components';
import { projectsWebPath } from '@/domain/project';
import { useProjects } from '@/queries/projects';
import { openOnForge } from '@/queries/useAddress';
import { t } from '../strings';

export function ProjectList({ repo }: { repo: string }) {
  const { list, webOnly } = useProjects(repo);
  const action = { label: t('openProjects'), onPress: () => openOnForge(projectsWebPath(repo)) };
  return (
    <PagedList
      list={list}
      keyOf={(project) => project.id}
      header={<ListGap />}
      renderRow={({ id, title, description, closed }) => (
        <Card
          leading={<Icon glyph={SquareKanban} ink="muted" />}
          trailing={<Icon glyph={ExternalLink} size={16} ink="muted" />}
          onPress={() => openOnForge(projectsWebPath(repo, id))}
        >
          <Text variant="title">{title}</Text>
          {description ? <Text numberOfLines={2}>{description}</Text> : null}
          {closed && <Pill text={t('closed')} />}
        </Card>
      )}
      empty={{
        icon: SquareKanban,
        ...(webOnly ? { title: t('webOnly'), action } : { title: t('none'), detail: t('noneDetail') }),
      }}
    />
  );
}
