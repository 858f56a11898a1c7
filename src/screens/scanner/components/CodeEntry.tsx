import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {LIMITS} from '../../../../models/limits';
import {TouchableCard} from '../../../components/Card';
import {CODE_TYPING, TextField} from '../../../components/fields/TextField';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/theme.context';
import type {CameraFault} from '../../../device/scanning';
import {useLayout} from '../../../hooks/useLayout';

interface CodeEntryProps {
  /** Why there is no camera, unless the rep chose to type. */
  fault: CameraFault | undefined;
  onCode: (code: string) => void;
}

/** It has a keypad of its own, since iOS hides its keyboard while a handheld scanner is paired. */
export function CodeEntry({fault, onCode}: CodeEntryProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isCompact} = useLayout();
  const [code, setCode] = useState('');
  const key = [styles.key, !isCompact && styles.tallKey];

  function enter(text: string): void {
    setCode('');
    if (text.trim()) {
      onCode(text.trim());
    }
  }
  const digitKey = (digit: string): ReactElement => (
    <TouchableCard
      key={digit}
      style={key}
      onPress={() => setCode(code + digit)}>
      <Text variant="title">{digit}</Text>
    </TouchableCard>
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.entry}>
      {fault && (
        <Notice
          accent="warning"
          icon="camera-off-outline"
          title={t(`scanner.faults.${fault}`)}
          details={[t(`scanner.remedies.${fault}`)]}
        />
      )}
      <TextField
        label={t('scanner.code')}
        maxLength={LIMITS.code}
        value={code}
        onChange={setCode}
        enterKeyHint="enter"
        blurOnSubmit={false}
        onSubmitEditing={({nativeEvent}) => enter(nativeEvent.text)}
        {...CODE_TYPING}
      />
      <View className="flex-row flex-wrap gap-2">
        {[...'123456789'].map(digitKey)}
        <TouchableCard
          aria-label={t('scanner.deleteDigit')}
          style={key}
          onPress={() => setCode(code.slice(0, -1))}>
          <Icon name="backspace-outline" />
        </TouchableCard>
        {digitKey('0')}
        <TouchableCard
          aria-label={t('scanner.enter')}
          disabled={!code.trim()}
          style={[key, {backgroundColor: colors.primaryFill}]}
          onPress={() => enter(code)}>
          <Icon name="keyboard-return" tone="onFill" />
        </TouchableCard>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  entry: {alignSelf: 'center', gap: 12, width: '100%', maxWidth: 520},
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 44,
  },
  tallKey: {minHeight: 76},
});
