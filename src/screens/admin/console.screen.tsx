import {useNavigationState} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AdminRoutes} from '../../../models/admin-navigation';
import {Page, Panes} from '../../components/Page';
import {Screen} from '../../components/shell/Screen';
import {selectIsSetUp} from '../../features/admin/setup.selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {NextStep} from './components/NextStep';
import {SectionMenu} from './components/SectionMenu';
import {SectionRail} from './components/SectionRail';
import {SetupChecklist} from './components/SetupChecklist';
import {useOpenSection} from './hooks/useOpenSection';
import {RAIL_WIDTH} from './hooks/useSectionWidth';
import {SECTIONS} from './sections';

/** On a wide screen, the list of sections beside one of them. Otherwise a menu that leads to each. */
export function ConsoleScreen({
  route,
  navigation,
}: NativeStackScreenProps<AdminRoutes, 'Console'>): ReactElement | null {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const isSetUp = useAppSelector(selectIsSetUp);
  const section =
    SECTIONS.find(({name}) => name === route.params?.section) ??
    (isWide && isSetUp ? SECTIONS[0] : undefined);

  const open = useOpenSection();
  const isUnderSection = useNavigationState(
    ({routes}) =>
      routes[routes.findIndex(({key}) => key === route.key) + 1]?.name ===
      'Console',
  );
  if (isWide && isUnderSection) {
    return null;
  }

  // After a link, a reload or turning the tablet, no menu lies under the section.
  const isFirst = navigation.getState().routes[0]?.key === route.key;
  const goUp = (): void =>
    navigation.setParams(
      route.params?.chosenId ? {chosenId: undefined} : {section: undefined},
    );

  const leave = (): void => navigation.getParent()?.goBack();

  const content = section ? (
    <>
      <NextStep section={section.name} />
      <section.Content />
    </>
  ) : (
    <Page>
      <SetupChecklist onOpen={open} />
      {!isWide && <SectionMenu onOpen={open} />}
    </Page>
  );
  return (
    <Screen
      title={t(
        section && !isWide ? `admin.${section.name}.title` : 'admin.title',
      )}
      onBack={isWide ? leave : section && isFirst ? goUp : undefined}>
      <Panes
        fixed="start"
        width={RAIL_WIDTH}
        start={isWide && <SectionRail chosen={section?.name} onOpen={open} />}
        end={content}
      />
    </Screen>
  );
}
