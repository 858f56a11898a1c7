import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CODE_TYPING, EMAIL_TYPING} from '../../components/fields/TextField';
import {FormText} from '../../components/forms/FormFields';
import {Logo} from '../../components/Logo';
import {Notice} from '../../components/Notice';
import {BareScreen} from '../../components/shell/BareScreen';
import {Text} from '../../components/Text';
import {useDevice} from '../../context/device.context';
import {signIn} from '../../features/session/session.thunks';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {signInSchema} from './sign-in.validation';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const session = useAppSelector(state => state.session);
  const knownServer = device.serverUrl ?? session.serverUrl;
  const [asksForServer, setAsksForServer] = useState(knownServer === undefined);
  const form = useSchemaForm(
    signInSchema(device),
    {serverUrl: knownServer ?? '', email: session.endedFor ?? '', password: ''},
    ({serverUrl, ...credentials}) => dispatch(signIn(serverUrl, credentials)),
  );

  return (
    <BareScreen>
      <View className="items-center gap-1">
        <Logo size={80} />
        <Text variant="total" role="heading" className="pt-3">
          {t('shell.appName')}
        </Text>
        <Text tone="muted">{t('signIn.tagline')}</Text>
      </View>
      <Card isLarge className="gap-4 p-6">
        {session.endedFor && (
          <Notice
            accent="warning"
            title={t('signIn.sessionEnded')}
            details={[t('signIn.sessionEndedMessage')]}
          />
        )}
        {asksForServer && (
          <FormText
            form={form}
            name="serverUrl"
            label={t('signIn.server')}
            hint={t('signIn.serverHint')}
            placeholder={t('signIn.serverPlaceholder')}
            inputMode="url"
            {...CODE_TYPING}
          />
        )}
        <FormText
          form={form}
          name="email"
          label={t('signIn.email')}
          autoComplete="username"
          {...EMAIL_TYPING}
        />
        <FormText
          form={form}
          name="password"
          label={t('signIn.password')}
          autoComplete="current-password"
          secureTextEntry
        />
        {form.failure && <Notice accent="danger" title={form.failure} />}
        <Button
          label={t('signIn.title')}
          isBusy={form.methods.formState.isSubmitting}
          onPress={form.submit}
        />
      </Card>
      <Text variant="small" tone="muted" className="text-center">
        {t('signIn.forgotten')}
      </Text>
      {!asksForServer && !device.serverUrl && (
        <Button
          label={t('signIn.changeServer')}
          kind="plain"
          isSmall
          onPress={() => setAsksForServer(true)}
        />
      )}
    </BareScreen>
  );
}
