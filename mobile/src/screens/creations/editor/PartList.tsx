import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RestoredNotice } from '../../../components/EditorScreen';
import { ChildChooser } from '../../../components/fields/ChildChooser';
import { DateField } from '../../../components/fields/DateField';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { formatDay } from '../../../domain/dates';
import { LIMITS } from '../../../domain/records/fields';
import { tagText } from '../../../domain/tags';
import { joinWords } from '../../../domain/text';
import { useGo } from '../../../hooks/useGo';
import { useAppSelector, useRecords } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { useTags } from '../../../hooks/useTags';
import { templateOf } from '../../../pages/creations/catalogue';
import type { Page } from '../../../pages/page';
import { THEMES } from '../../../pages/themes/themes';
import { withChildren } from '../../../store/creations';
import { selectProfile } from '../../../store/people';
import { LOOKS } from '../../../theme/looks';
import { SPACE } from '../../../theme/tokens';
import { titleOf } from '../kinds';
import { AddBlock } from './AddBlock';
import { BlockPart } from './BlockPart';
import { DesignFields } from './DesignFields';
import { OutcomesField } from './OutcomesField';
import { Part, PartsContext } from './Part';
import { RecipientPart } from './RecipientPart';
import { ROLES } from './roles';
import type { Desk } from './useDesk';

/** The form: a card for each part of the page. */
export function PartList({ desk, pages }: { desk: Desk; pages: Page[] }): ReactNode {
  const { creation, editor, change, focus, open } = desk;
  const go = useGo();
  const { store } = useSession();
  const { serviceName } = useAppSelector(selectProfile);
  const names = useRecords('children', creation.childIds).map(({ firstName }) => firstName);
  const tags = useTags(creation.tagIds);
  const template = templateOf(creation);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function reveal(card: View | null): void {
    if (content.current)
      card?.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: y - SPACE.s }));
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={styles.content}>
        <PartsContext value={{ openPart: focus?.part === 'date' ? 'title' : focus?.part, open, reveal }}>
          <RestoredNotice editor={editor} />
          {!serviceName && (
            <Notice
              text="Add your service’s name and logo once, and they go on every page."
              action={{ label: 'Add them', onPress: () => go.to('ProfileEditor') }}
            />
          )}
          <Part
            part="design"
            title="Design"
            summary={`${template.name} · ${THEMES[creation.themeId].name} · ${creation.paper}`}
            look={LOOKS.creations}
          >
            <DesignFields desk={desk} />
          </Part>
          <Part
            part="title"
            title="Title and date"
            summary={`${titleOf(creation)} · ${formatDay(creation.date)}`}
            warning={editor.field('title').error}
            look={ROLES.heading.look}
          >
            <TextField
              label="Title"
              placeholder={template.title}
              limit={LIMITS.line}
              autoFocus={focus?.part === 'title'}
              {...editor.field('title')}
              onChange={(title) =>
                change({ title }, { field: 'title', before: creation.title, after: title })
              }
            />
            <DateField label="Date" value={creation.date} onChange={(date) => date && change({ date })} />
          </Part>
          <Part
            part="children"
            title="Children"
            summary={joinWords(names) || 'Nobody is named'}
            look={LOOKS.children}
          >
            <ChildChooser
              label={template.fills === 'recipients' ? 'Who gets one?' : 'Who is in it?'}
              value={creation.childIds}
              onChange={(childIds) => change(withChildren(store.getState(), creation, childIds))}
            />
          </Part>
          {creation.recipients.map((recipient, index) => (
            <RecipientPart
              key={recipient.childId}
              desk={desk}
              pages={pages}
              recipient={recipient}
              index={index}
            />
          ))}
          {creation.blocks.map((block, index) => (
            <BlockPart key={block.id} desk={desk} pages={pages} block={block} index={index} />
          ))}
          {creation.blocks.every(({ role }) => role !== 'outcomes') && (
            <Part
              part="tags"
              title="Tags"
              summary={tags.map(tagText).join(', ') || 'No outcomes linked'}
              look={LOOKS.tags}
            >
              <OutcomesField desk={desk} />
            </Part>
          )}
          <AddBlock desk={desk} />
        </PartsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACE.m, gap: SPACE.s } });
