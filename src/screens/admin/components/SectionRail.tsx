import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {SectionName} from '../../../../models/admin-navigation';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/theme.context';
import {selectIsSetUp} from '../../../features/admin/setup.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {RADII, SIZES} from '../../../utils/theme';
import {SECTION_GROUPS, SECTIONS} from '../sections';
import {UndecidedBadge} from './UndecidedBadge';

interface SectionRailProps {
  /** With none, the set-up checklist is open. */
  chosen: SectionName | undefined;
  onOpen: (name: SectionName | undefined) => void;
}

export function SectionRail({chosen, onOpen}: SectionRailProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isSetUp = useAppSelector(selectIsSetUp);

  function link(name: SectionName | undefined, icon: IconName): ReactNode {
    const isChosen = name === chosen;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isChosen}
        onPress={() => isChosen || onOpen(name)}
        style={[
          styles.link,
          isChosen && {backgroundColor: colors.tint.primary},
        ]}>
        <Icon name={icon} size={20} tone={isChosen ? 'primary' : 'muted'} />
        <Text
          variant="row"
          tone={isChosen ? 'primary' : 'text'}
          className="flex-1">
          {t(`admin.${name ?? 'setup'}.title`)}
        </Text>
        {name === 'desk' && <UndecidedBadge />}
      </Touchable>
    );
  }

  return (
    <ScrollView style={{backgroundColor: colors.card}}>
      <View role="tablist" aria-label={t('admin.title')} className="p-2.5">
        {!isSetUp && link(undefined, 'rocket-launch-outline')}
        {SECTION_GROUPS.flatMap(group => [
          <Text
            key={group}
            aria-hidden
            variant="label"
            tone="muted"
            className="px-3 pb-1 pt-4">
            {t(`admin.groups.${group}`)}
          </Text>,
          ...SECTIONS.filter(section => section.group === group).map(
            ({name, icon}) => link(name, icon),
          ),
        ])}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZES.target,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
  },
});
