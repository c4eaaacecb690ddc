import type { ReactNode } from 'react';

import { SignOutRow } from './SignOutRow';
import { Avatar } from '../../components/Avatar';
import { Card, RowGroup } from '../../components/Card';
import { ChoiceField, optionsOf } from '../../components/fields/ChoiceField';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useGo } from '../../hooks/useGo';
import { usePreferences } from '../../hooks/usePreferences';
import { useAppSelector } from '../../hooks/useRecords';
import { useServices, useSession } from '../../hooks/useSession';
import { selectProfile } from '../../store/people';
import { SubscriptionRow } from '../account/SubscriptionRow';
import { SyncRow } from '../sync/SyncRow';

const THEMES = optionsOf({ system: 'Match my device', light: 'Light', dark: 'Dark' });

export function SettingsScreen(): ReactNode {
  const go = useGo();
  const { version } = useServices();
  const { account } = useSession();
  const { preferences, prefer } = usePreferences();
  const { displayName, serviceName, country, logoPhotoId } = useAppSelector(selectProfile);
  return (
    <Screen>
      <RowGroup>
        <Row
          title={displayName || 'Add your name and service'}
          subtitle={
            serviceName
              ? [serviceName, country].filter(Boolean).join(' · ')
              : 'They go on everything you print'
          }
          leading={
            logoPhotoId ? (
              <Avatar person={{ firstName: serviceName, lastName: '', photoId: logoPhotoId }} size={64} />
            ) : (
              <Logo size={64} />
            )
          }
          onPress={() => go.to('ProfileEditor')}
        >
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {account.email}
          </Text>
        </Row>
      </RowGroup>
      <Card>
        <ChoiceField
          label="Appearance"
          options={THEMES}
          value={preferences.theme}
          onChange={(theme) => prefer({ theme })}
        />
      </Card>
      <Section title="Your records">
        <RowGroup>
          <SyncRow />
          <Row
            title="Archived children"
            look={{ icon: 'archive', hue: 'orange' }}
            onPress={() => go.to('ArchivedChildren')}
          />
          <Row
            title="Export everything"
            subtitle="All your records and photos in one ZIP file"
            look={{ icon: 'download', hue: 'blue' }}
            onPress={() => go.to('ExportEverything')}
          />
        </RowGroup>
      </Section>
      <Section title="Account">
        <RowGroup>
          <SubscriptionRow />
          <SignOutRow />
          <Row
            title="Delete account"
            tone="red"
            look={{ icon: 'trash', hue: 'red' }}
            onPress={() => go.to('DeleteAccount')}
          />
        </RowGroup>
      </Section>
      <Text variant="detail" tone="muted" centred>
        Fairywren {version}
      </Text>
    </Screen>
  );
}
