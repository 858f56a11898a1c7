import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type Action, Button, IconButton} from '../../../components/Button';
import type {IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/theme.context';
import {useLayout} from '../../../hooks/useLayout';
import {MovePageSheet, type PageMove} from './MovePageSheet';

type Tool = Action & {icon: IconName; disabled?: boolean};

interface PageToolsProps extends PageMove {
  onRemove: () => void;
  onUndo?: () => void;
}

export function PageTools({
  onRemove,
  onUndo,
  ...move
}: PageToolsProps): ReactElement {
  const {index, pageCount, onMove} = move;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isWide} = useLayout();
  const [isMoving, setMoving] = useState(false);
  const tools: Tool[] = [
    {
      label: t('common.undo'),
      icon: 'undo',
      disabled: !onUndo,
      onPress: () => onUndo?.(),
    },
    {
      label: t('catalogEditor.moveEarlier'),
      icon: 'arrow-left',
      disabled: index === 0,
      onPress: () => onMove(index - 1),
    },
    {
      label: t('catalogEditor.moveLater'),
      icon: 'arrow-right',
      disabled: index === pageCount - 1,
      onPress: () => onMove(index + 1),
    },
    {
      label: t('catalogEditor.moveTo'),
      icon: 'file-move-outline',
      disabled: pageCount === 1,
      onPress: () => setMoving(true),
    },
    {
      label: t('catalogEditor.removePage'),
      icon: 'trash-can-outline',
      onPress: onRemove,
    },
  ];
  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: colors.card, borderColor: colors.divider},
      ]}>
      <Text
        variant="heading"
        role="heading"
        aria-level={2}
        numberOfLines={1}
        className="flex-1">
        {t('catalogs.page', {number: index + 1})}
      </Text>
      {tools.map(tool =>
        isWide ? (
          <Button key={tool.label} {...tool} kind="quiet" isSmall />
        ) : (
          <IconButton key={tool.label} {...tool} />
        ),
      )}
      {isMoving && <MovePageSheet {...move} onClose={() => setMoving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingLeft: 16,
    paddingRight: 6,
    borderBottomWidth: 1,
  },
});
