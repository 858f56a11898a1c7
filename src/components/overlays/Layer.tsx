import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useReducer,
} from 'react';
import {Keyboard, Modal, Platform, StyleSheet, View} from 'react-native';
import {useIsInView} from '../../hooks/useIsInView';

type Draw = (change: {id: string; content?: ReactNode}) => void;

const DrawContext = createContext<Draw | undefined>(undefined);

function redraw(
  layers: ReadonlyMap<string, ReactNode>,
  {id, content}: Parameters<Draw>[0],
): ReadonlyMap<string, ReactNode> {
  const next = new Map(layers).set(id, content);
  if (content === undefined) {
    next.delete(id);
  }
  return next;
}

/** Its children, and over them each layer that they open. */
function Pile({children}: {children: ReactNode}): ReactElement {
  const [above, draw] = useReducer(redraw, new Map());
  const layers = [['bottom', children] as const, ...above];
  return (
    <DrawContext value={draw}>
      {layers.map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < above.size}
          style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </DrawContext>
  );
}

function OnPile({draw, children}: {draw: Draw; children: ReactNode}): null {
  const id = useId();
  useLayoutEffect(() => draw({id, content: children}), [draw, id, children]);
  useLayoutEffect(() => {
    // Keys would otherwise go on into a field of the layer below.
    Keyboard.dismiss();
    return () => draw({id});
  }, [draw, id]);
  return null;
}

interface LayerProps {
  label: string;
  /** Called by Android's back button, and by Escape in a browser. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the whole app for as long as it is mounted. iOS can be left frozen when two
 * modals close at once, so there a layer opened from another shares its modal.
 */
export function Layer({label, onClose, children}: LayerProps): ReactElement {
  const draw = useContext(DrawContext);
  // A browser's Back can leave its screen. It then waits there, with what was typed.
  const isInView = useIsInView();
  return draw ? (
    <OnPile draw={draw}>{children}</OnPile>
  ) : (
    <Modal
      visible={isInView}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}>
      {Platform.OS === 'ios' ? <Pile>{children}</Pile> : children}
    </Modal>
  );
}
