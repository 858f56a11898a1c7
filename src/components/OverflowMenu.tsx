import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Menu, MenuOptions, MenuTrigger} from 'react-native-popup-menu';
import {useTheme} from '../context/theme.context';
import {useBackButton} from '../hooks/useBackButton';
import {RADII} from '../utils/theme';
import {type Action, type ButtonKind, IconButton} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface MenuAction extends Action {
  isDestructive?: boolean;
}

export function OverflowMenu(props: {
  actions: readonly MenuAction[];
  kind?: ButtonKind;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isOpen, setOpen] = useState(false);
  useBackButton(isOpen, setOpen);
  const paint = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    boxShadow: colors.shadow,
  };
  return (
    <Menu opened={isOpen} onBackdropPress={() => setOpen(false)}>
      <IconButton
        label={t('shell.more')}
        icon="dots-vertical"
        kind={props.kind}
        onPress={() => setOpen(!isOpen)}
      />
      <MenuTrigger disabled />
      <MenuOptions customStyles={{optionsContainer: [styles.menu, paint]}}>
        {props.actions.map(({label, icon, onPress, isDestructive}) => (
          <Touchable
            key={label}
            onPress={() => {
              setOpen(false);
              onPress();
            }}
            style={styles.option}>
            {icon && (
              <Icon
                name={icon}
                size={20}
                tone={isDestructive ? 'danger' : 'soft'}
              />
            )}
            <Text
              variant="row"
              tone={isDestructive ? 'danger' : 'text'}
              className="shrink">
              {label}
            </Text>
          </Touchable>
        ))}
      </MenuOptions>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: {
    width: 250,
    marginLeft: -8,
    shadowOpacity: 0,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 16,
  },
});
