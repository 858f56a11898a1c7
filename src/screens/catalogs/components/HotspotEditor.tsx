import {type ReactElement, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Box} from '../../../../rules/boxes';
import {
  type PagesEdit,
  putHotspot,
  removeHotspot,
} from '../../../../rules/catalog-edits';
import {Divider} from '../../../components/Card';
import {Panes} from '../../../components/Page';
import {HotspotCanvas, type Placement} from './HotspotCanvas';
import {HotspotList} from './HotspotList';
import {HotspotProductPicker} from './HotspotProductPicker';
import {PageImage, type PageImageProps} from './PageImage';

const MIDDLE_OF_PAGE: Box = {x: 0.35, y: 0.38, w: 0.3, h: 0.24};

interface HotspotEditorProps extends PageImageProps {
  shape: number;
  onEdit: (edit: PagesEdit) => void;
}

/** One page's hotspots, on the page and as a list. */
export function HotspotEditor({
  shape,
  onEdit,
  ...image
}: HotspotEditorProps): ReactElement {
  const {width, height} = useWindowDimensions();
  const {hotspots} = image.page;
  const [chosenIndex, setChosenIndex] = useState<number>();
  const [unlinked, setUnlinked] = useState<Placement>();

  function put({index, box}: Placement, productId: string): void {
    onEdit(putHotspot(image.index, index, {...box, productId}));
    setChosenIndex(index);
    setUnlinked(undefined);
  }

  const canvas = (
    <HotspotCanvas
      shape={shape}
      spots={hotspots}
      chosenIndex={chosenIndex}
      onChoose={setChosenIndex}
      onPlace={placement => {
        const moved = hotspots[placement.index];
        return moved ? put(placement, moved.productId) : setUnlinked(placement);
      }}>
      <PageImage {...image} />
    </HotspotCanvas>
  );
  const list = (
    <HotspotList
      hotspots={hotspots}
      chosenIndex={chosenIndex}
      onChoose={setChosenIndex}
      onAdd={() => setUnlinked({index: hotspots.length, box: MIDDLE_OF_PAGE})}
      onRelink={(index, box) => setUnlinked({index, box})}
      onDelete={index => {
        onEdit(removeHotspot(image.index, index));
        setChosenIndex(undefined);
      }}
    />
  );
  return (
    <>
      {width > height ? (
        <Panes start={canvas} end={list} fixed="end" width={340} />
      ) : (
        <View className="flex-1">
          {canvas}
          <Divider />
          <View style={styles.underCanvas}>{list}</View>
        </View>
      )}
      {unlinked && (
        <HotspotProductPicker
          onPick={({id}) => put(unlinked, id)}
          onClose={() => setUnlinked(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({underCanvas: {height: '28%'}});
