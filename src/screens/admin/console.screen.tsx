import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AdminRoutes, SectionName} from '../../../models/admin-navigation';
import {Page, Panes} from '../../components/Page';
import {Screen} from '../../components/shell/Screen';
import {selectIsSetUp} from '../../features/admin/setup.selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {NextStep} from './components/NextStep';
import {SectionMenu} from './components/SectionMenu';
import {SectionRail} from './components/SectionRail';
import {SetupChecklist} from './components/SetupChecklist';
import {RAIL_WIDTH} from './hooks/useSectionWidth';
import {SECTIONS} from './sections';

/** On a wide screen, the list of sections beside one of them. Otherwise a menu that leads to each. */
export function ConsoleScreen({
  route,
  navigation,
}: NativeStackScreenProps<AdminRoutes, 'Console'>): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const isSetUp = useAppSelector(selectIsSetUp);
  const section =
    SECTIONS.find(({name}) => name === route.params?.section) ??
    (isWide && isSetUp ? SECTIONS[0] : undefined);

  const open = (name: SectionName | undefined, chosenId?: string): void =>
    isWide
      ? navigation.setParams({section: name, chosenId})
      : navigation.push('Console', {section: name, chosenId});

  // After a link, a reload or turning the tablet, no menu lies under the section.
  const isFirst = navigation.getState().routes[0]?.key === route.key;
  const goUp = (): void =>
    navigation.setParams(
      route.params?.chosenId ? {chosenId: undefined} : {section: undefined},
    );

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
      onBack={section && !isWide && isFirst ? goUp : undefined}>
      {/* The content keeps its place in the tree, so turning a tablet closes no form. */}
      <Panes
        fixed="start"
        width={isWide ? RAIL_WIDTH : 0}
        start={isWide && <SectionRail chosen={section?.name} onOpen={open} />}
        end={content}
      />
    </Screen>
  );
}
