import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import type {Accent} from '../utils/theme';
import {useRequiredContext} from './required-context';

const TOAST_MS = 4000;
const LONG_TOAST_MS = 8000;

export interface ToastContent {
  message: string;
  detail?: string;
  /** Success unless said otherwise. */
  accent?: Accent;
  action?: {label: string; onPress: () => void};
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayActions {
  toast: (content: ToastContent | undefined) => void;
  confirm: (question: Question) => Promise<boolean>;
  /** Returns the way to take the outlet away again. */
  addOutlet: (id: string) => () => void;
}

interface ShownOverlays {
  toast?: ToastContent;
  question?: Question & {answer: (isYes: boolean) => void};
  topOutlet?: string;
}

const ActionsContext = createContext<OverlayActions | undefined>(undefined);
const ShownContext = createContext<ShownOverlays | undefined>(undefined);

/** Holds the toast and the question. They are drawn by the topmost outlet, so no sheet covers them. */
export function OverlaysProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<ToastContent>();
  const [question, setQuestion] = useState<ShownOverlays['question']>();
  const [outlets, setOutlets] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const needsTime = toast.action ?? toast.accent;
    const timer = setTimeout(
      () => setToast(undefined),
      needsTime ? LONG_TOAST_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    (): OverlayActions => ({
      toast: setToast,
      confirm: asked =>
        new Promise<boolean>(answer => setQuestion({...asked, answer})).finally(
          () => setQuestion(undefined),
        ),
      addOutlet(id) {
        setOutlets(ids => [...ids, id]);
        return () => setOutlets(ids => ids.filter(other => other !== id));
      },
    }),
    [],
  );
  const topOutlet = outlets[outlets.length - 1];
  const shown = useMemo(
    () => ({toast, question, topOutlet}),
    [toast, question, topOutlet],
  );

  return (
    <ActionsContext value={actions}>
      <ShownContext value={shown}>{children}</ShownContext>
    </ActionsContext>
  );
}

export const useOverlays = (): OverlayActions =>
  useRequiredContext(ActionsContext);

export const useShownOverlays = (): ShownOverlays =>
  useRequiredContext(ShownContext);
