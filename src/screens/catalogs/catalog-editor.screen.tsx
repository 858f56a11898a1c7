import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Catalog} from '../../../models/catalog';
import {movePage, removePage} from '../../../rules/catalog-edits';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {MenuAction} from '../../components/OverflowMenu';
import {Page} from '../../components/Page';
import {Sheet} from '../../components/Sheet';
import {Screen} from '../../components/shell/Screen';
import type {PickedFile} from '../../device/exchange';
import {useRecord} from '../../hooks/useStore';
import {RefusedChanges} from '../admin/components/RefusedChanges';
import {CatalogGone} from './components/CatalogGone';
import {CatalogSheet} from './components/CatalogSheet';
import {HotspotEditor} from './components/HotspotEditor';
import {PageBar} from './components/PageBar';
import {PageFilesZone} from './components/PageFilesZone';
import {CATALOG_ICON} from './components/PageImage';
import {PageImportSheet} from './components/PageImportSheet';
import {PageTools} from './components/PageTools';
import {usePageShapes} from './hooks/usePageShapes';
import {useUndoableEdits} from './hooks/useUndoableEdits';

function Editor({catalog}: {catalog: Catalog}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: catalogId, title, pages} = catalog;
  const [wanted, setWanted] = useState(0);
  const [sheet, setSheet] = useState<'details' | 'addPages' | PickedFile[]>();
  const [shapes, onMeasured] = usePageShapes(pages);
  const index = Math.min(wanted, pages.length - 1);
  const {edit, undo} = useUndoableEdits(catalog, index, setWanted);
  const page = pages[index];
  const close = (): void => setSheet(undefined);

  function addFiles(files: PickedFile[]): void {
    setWanted(pages.length);
    setSheet(files);
  }

  const details: MenuAction = {
    label: t('catalogEditor.details'),
    icon: 'pencil-outline',
    onPress: () => setSheet('details'),
  };
  const preview: MenuAction = {
    label: t('catalogEditor.preview'),
    icon: 'eye-outline',
    onPress: () =>
      navigation.navigate('Catalog', {catalogId, page: String(index + 1)}),
  };
  return (
    <Screen title={title} menu={page ? [details, preview] : [details]}>
      <RefusedChanges entity="catalogs" />
      {page ? (
        <>
          <PageTools
            index={index}
            pageCount={pages.length}
            onMove={to => {
              edit(movePage(index, to));
              setWanted(to);
            }}
            onRemove={() => edit(removePage(index))}
            onUndo={undo}
          />
          <HotspotEditor
            key={`${index} ${page.imageUrl}`}
            page={page}
            index={index}
            shape={shapes[index] ?? 1}
            onMeasured={onMeasured}
            onEdit={edit}
          />
          <PageBar pages={pages} open={[index]} onChoose={setWanted}>
            <Button
              label={t('catalogEditor.addPages')}
              icon="plus"
              isSmall
              onPress={() => setSheet('addPages')}
            />
          </PageBar>
        </>
      ) : (
        <Page>
          <View>
            <EmptyState
              icon={CATALOG_ICON}
              title={t('catalogEditor.noPagesTitle')}
              message={t('catalogEditor.noPagesMessage')}
              action={
                undo && {label: t('common.undo'), icon: 'undo', onPress: undo}
              }
            />
          </View>
          <PageFilesZone onFiles={addFiles} />
        </Page>
      )}
      {sheet === 'details' && <CatalogSheet record={catalog} onClose={close} />}
      {sheet === 'addPages' && (
        <Sheet title={t('catalogEditor.addPages')} onClose={close}>
          <PageFilesZone onFiles={addFiles} />
        </Sheet>
      )}
      {Array.isArray(sheet) && (
        <PageImportSheet catalogId={catalogId} files={sheet} onClose={close} />
      )}
    </Screen>
  );
}

export function CatalogEditorScreen({
  route,
}: {
  route: {params: {catalogId: string}};
}): ReactElement {
  const navigation = useNavigation();
  const catalog = useRecord('catalogs', route.params.catalogId);
  const [wasFound] = useState(catalog !== undefined);
  const wasDeleted = wasFound && !catalog;
  useEffect(() => {
    if (wasDeleted) {
      navigation.goBack();
    }
  }, [wasDeleted, navigation]);
  return catalog ? (
    <Editor key={catalog.id} catalog={catalog} />
  ) : (
    <CatalogGone />
  );
}
