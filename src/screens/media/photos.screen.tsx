import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {megabytesAllowed} from '../../../rules/media';
import {inViewOrder, matcherOfPhotos} from '../../../rules/photo-names';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Page} from '../../components/Page';
import {Screen} from '../../components/shell/Screen';
import {Text} from '../../components/Text';
import {UploadZone} from '../../components/UploadZone';
import type {PickedFile} from '../../device/exchange';
import {selectAll} from '../../features/records/records.selectors';
import {useAppStore} from '../../hooks/useStore';
import {PhotoBatch} from './components/PhotoBatch';
import type {ChosenPhoto} from './components/PhotoRow';

export function PhotosScreen(): ReactElement {
  const {t} = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const [photos, setPhotos] = useState<ChosenPhoto[]>();

  function match(files: PickedFile[]): void {
    const candidatesOf = matcherOfPhotos(selectAll.products(store.getState()));
    setPhotos(
      inViewOrder(files).map(file => ({
        file,
        candidates: candidatesOf(file.name),
      })),
    );
  }

  return (
    <Screen title={t('media.photos.title')}>
      {photos ? (
        <PhotoBatch
          photos={photos}
          onChooseOthers={() => setPhotos(undefined)}
          onDone={navigation.goBack}
        />
      ) : (
        <Page>
          <View className="gap-2">
            <Text variant="title" role="heading" aria-level={2}>
              {t('media.photos.heading')}
            </Text>
            <Text tone="muted">{t('media.photos.explanation')}</Text>
          </View>
          <OfflineNotice why={t('media.photos.offlineMessage')} />
          <UploadZone
            label={t('media.photos.choose')}
            hint={t('media.imageHint', {limit: megabytesAllowed('image')})}
            icon="image-multiple-outline"
            kinds={['image']}
            howMany="many"
            onFiles={match}
          />
        </Page>
      )}
    </Screen>
  );
}
