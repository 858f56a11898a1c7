import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {RowGroup, Section} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {Page} from '../../components/Page';
import {Row} from '../../components/Row';
import {Segments} from '../../components/Segments';
import {Screen} from '../../components/shell/Screen';
import {
  type Appearance,
  settingsChanged,
} from '../../features/settings/settings.slice';
import {
  selectSetAsideCount,
  selectWaitingCount,
} from '../../features/sync/queue.selectors';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {MediaSettings} from '../media/components/MediaSettings';
import {LastSyncRow, SyncTrouble} from '../sync/components/SyncStatus';
import {OfflineReadiness} from './components/OfflineReadiness';
import {PasswordSheet} from './components/PasswordSheet';
import {SignOutButton} from './components/SignOutButton';

const APPEARANCES: [Appearance, IconName][] = [
  ['dark', 'weather-night'],
  ['light', 'white-balance-sunny'],
  ['device', 'theme-light-dark'],
];

export function PreferencesScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {user, serverUrl} = useAppSelector(state => state.session);
  const settings = useAppSelector(state => state.settings);
  const waiting = useAppSelector(selectWaitingCount);
  const refused = useAppSelector(selectSetAsideCount);
  const [isChangingPassword, setChangingPassword] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <Page>
        <SyncTrouble />
        <Section title={t('settings.sync')}>
          <RowGroup>
            <LastSyncRow />
            <Row
              icon="cloud-upload-outline"
              accent={refused > 0 ? 'danger' : 'primary'}
              title={t('settings.queue')}
              detail={
                waiting + refused > 0
                  ? t('sync.summary', {waiting, refused})
                  : t('sync.allSynced')
              }
              onPress={() => navigation.navigate('SyncQueue')}
            />
            <OfflineReadiness />
          </RowGroup>
        </Section>

        <MediaSettings />

        <Section title={t('settings.appearance')}>
          <Segments
            label={t('settings.appearance')}
            choices={APPEARANCES.map(([value, icon]) => ({
              value,
              icon,
              label: t(`settings.appearances.${value}`),
            }))}
            value={settings.appearance}
            onChange={appearance => dispatch(settingsChanged({appearance}))}
          />
        </Section>

        <Section title={t('settings.account')}>
          <RowGroup>
            {user && (
              <Row icon="account-outline" title={user.name} detail={user.email}>
                <Badge label={t(`shell.roles.${user.role}`)} accent="primary" />
              </Row>
            )}
            <Row
              icon="server-outline"
              title={t('settings.server')}
              detail={serverUrl}
            />
            <Row
              icon="key-outline"
              title={t('settings.changePassword')}
              onPress={() => setChangingPassword(true)}
            />
          </RowGroup>
        </Section>
        {/* In a browser, the address would bring the next user straight back here. */}
        <SignOutButton
          kind="danger"
          onLeave={() => navigation.reset({routes: [{name: 'Tabs'}]})}
        />
      </Page>
      {isChangingPassword && (
        <PasswordSheet onClose={() => setChangingPassword(false)} />
      )}
    </Screen>
  );
}
