import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {SIGNATURE_BOX} from '../../../../models/order';
import {withPenAt} from '../../../../rules/signatures';
import {SignatureInk} from '../../orders/components/SignatureInk';

interface SignaturePadProps {
  path: string;
  onDraw: (extend: (path: string) => string) => void;
}

export function SignaturePad({path, onDraw}: SignaturePadProps): ReactElement {
  const {t} = useTranslation();
  const [scale, setScale] = useState(1);
  const pen = useMemo(() => {
    const draw =
      (move: 'down' | 'along') =>
      ({x, y}: {x: number; y: number}): void =>
        onDraw(drawn => withPenAt(drawn, move, x * scale, y * scale));
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(draw('down'))
      .onUpdate(draw('along'));
  }, [onDraw, scale]);
  return (
    <GestureDetector gesture={pen}>
      <View
        role="img"
        aria-label={t('signature.pad')}
        collapsable={false}
        onLayout={({nativeEvent}) =>
          setScale(SIGNATURE_BOX.width / (nativeEvent.layout.width || 1))
        }>
        <SignatureInk path={path} />
      </View>
    </GestureDetector>
  );
}
