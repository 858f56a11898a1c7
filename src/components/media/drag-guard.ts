import {createContext, useContext} from 'react';

const CLICK_FOLLOWS_WITHIN_MS = 80;

/** In a browser, a drag that carries a button along ends in a click on it. */
export class DragGuard {
  private isDragging = false;
  private timer?: ReturnType<typeof setTimeout>;

  onDragStart = (): void => {
    clearTimeout(this.timer);
    this.isDragging = true;
  };

  onDragEnd = (): void => {
    this.timer = setTimeout(
      () => (this.isDragging = false),
      CLICK_FOLLOWS_WITHIN_MS,
    );
  };

  tapOnly = (onPress: () => void) => (): void => {
    if (!this.isDragging) {
      onPress();
    }
  };
}

export const DragGuardContext = createContext(new DragGuard());

/** Wraps the `onPress` of a button inside a `Pager`. */
export const useTapOnly = (): DragGuard['tapOnly'] =>
  useContext(DragGuardContext).tapOnly;
