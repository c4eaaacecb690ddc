import type { ReactNode } from 'react';

import { DayChooser, useSetting } from './DayChooser';
import { ExperienceDetails } from './ExperienceDetails';
import { IdeaSummary } from './IdeaCard';
import { useIdeaActions } from './useIdeaActions';
import type { MenuAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Gone } from '../../components/Gone';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { Day } from '../../domain/dates';
import { ideaOf, type Idea } from '../../domain/ideas/idea';
import { weighAll } from '../../domain/ideas/rank';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';

type Props = { idea: Idea; date: Day; preview?: boolean; children: ReactNode };

function OpenIdea({ idea, date, preview, children }: Props): ReactNode {
  const go = useGo();
  const save = useSave();
  const { id } = idea.experience;
  const isOwn = useRecord('experiences', id) !== undefined;
  const { plan, favourite } = useIdeaActions(idea, date);

  function remove(): Promise<boolean> {
    go.back();
    return save([{ collection: 'experiences', deleteId: id }], { message: 'Experience deleted', undo: true });
  }

  const edit: MenuAction = {
    label: 'Edit',
    icon: 'create-outline',
    onPress: () => go.edit('ExperienceEditor', { id }),
  };
  const more: MenuAction = isOwn
    ? { label: 'Delete', icon: 'trash', danger: true, onPress: remove }
    : {
        label: 'Make my own version',
        icon: 'copy',
        onPress: () => go.edit('ExperienceEditor', { copyOf: id }),
      };

  return (
    <Screen footer={!preview && <Button {...plan} />}>
      <Header actions={isOwn ? [favourite, edit] : [favourite]} menu={[more]} />
      {children}
      <Card>
        <IdeaSummary idea={idea} />
      </Card>
      <ExperienceDetails experience={idea.experience} />
    </Screen>
  );
}

export function ExperienceScreen({ route: { params } }: ScreenProps<'Experience'>): ReactNode {
  const choice = useSetting({ date: params.date });
  const { setting } = choice;
  const [weighed] = weighAll({
    ...setting,
    candidates: setting.candidates.filter(({ experience }) => experience.id === params.id),
  });
  if (!weighed) return <Gone collection="experiences" />;
  return (
    <OpenIdea idea={ideaOf(weighed, setting)} date={setting.day} preview={params.preview}>
      {!params.preview && <DayChooser {...choice} />}
    </OpenIdea>
  );
}
