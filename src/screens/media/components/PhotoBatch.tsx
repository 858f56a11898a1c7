import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {SwitchField} from '../../../components/fields/SwitchField';
import {FootBar} from '../../../components/FootBar';
import {List} from '../../../components/List';
import {Notice} from '../../../components/Notice';
import {addProductImage} from '../../../features/media/media.thunks';
import {useAppDispatch} from '../../../hooks/useStore';
import {useUploads} from '../../../hooks/useUploads';
import {type ChosenPhoto, PhotoRow, productOf} from './PhotoRow';
import {UploadProgress} from './Uploader';

interface PhotoBatchProps {
  photos: readonly ChosenPhoto[];
  onChooseOthers: () => void;
  onDone: () => void;
}

/** Shows what goes where, then uploads. Each product is saved as its photo arrives, so stopping loses nothing. */
export function PhotoBatch({
  photos,
  onChooseOthers,
  onDone,
}: PhotoBatchProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [replaces, setReplaces] = useState(false);
  const [begun] = useState(() => new Set<string>());
  const products = useMemo(
    () => new Map(photos.map(photo => [photo.file, productOf(photo)])),
    [photos],
  );
  const uploads = useUploads('image', async ({url}, file) => {
    const id = products.get(file)?.id ?? '';
    const others = replaces && !begun.has(id) ? 'replace' : 'keep';
    await dispatch(addProductImage(id, url, others));
    begun.add(id);
  });

  const {outcomes, progress} = uploads;
  const unmatched = photos.filter(photo => !productOf(photo));
  const matched = photos.filter(productOf);
  const left = matched.filter(({file}) => !outcomes.get(file)?.url);
  const hasFailed = ({file}: ChosenPhoto): boolean =>
    Boolean(outcomes.get(file)?.failure);
  const failed = matched.filter(hasFailed);
  const added = matched.length - left.length;
  const isUntouched = added === 0 && !progress;
  const counts = [
    ['primary', 'media.photos.matched', added === 0 ? matched.length : 0],
    ['success', 'media.photos.added', added],
    ['danger', 'media.notAdded', failed.length],
    ['warning', 'media.photos.unmatched', unmatched.length],
  ] as const;

  const header = (
    <View className="gap-2 pt-2">
      {counts.map(
        ([accent, title, count]) =>
          count > 0 && (
            <Notice key={accent} accent={accent} title={t(title, {count})} />
          ),
      )}
      {isUntouched && matched.some(photo => productOf(photo)?.imageUrls[0]) && (
        <SwitchField
          label={t('media.photos.replace')}
          hint={t('media.photos.replaceHint')}
          value={replaces}
          onChange={setReplaces}
        />
      )}
    </View>
  );
  return (
    <>
      <List
        isReadable
        tabIndex={0}
        items={[
          ...failed,
          ...unmatched,
          ...matched.filter(photo => !hasFailed(photo)),
        ]}
        keyExtractor={photo => String(photos.indexOf(photo))}
        renderRow={photo => (
          <PhotoRow photo={photo} {...outcomes.get(photo.file)} />
        )}
        ListHeaderComponent={header}
      />
      <FootBar>
        {progress ? (
          <UploadProgress {...uploads} />
        ) : (
          <View className="flex-row gap-3">
            <Button
              label={t('media.photos.chooseOthers')}
              kind="tinted"
              onPress={onChooseOthers}
            />
            {left.length > 0 ? (
              <Button
                label={t('media.photos.upload', {count: left.length})}
                grow
                onPress={() => uploads.start(left.map(({file}) => file))}
              />
            ) : (
              <Button label={t('common.done')} grow onPress={onDone} />
            )}
          </View>
        )}
      </FootBar>
    </>
  );
}
