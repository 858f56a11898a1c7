/** @jsxImportSource preact */
import type {VNode} from 'preact';

const LENS = 'M17 10a7 7 0 1 1-14 0a7 7 0 0 1 14 0M15.5 15.5L21 21';

const PATHS = {
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 13l4.5 4.5L19 7',
  basket: 'M3 9h18l-2 11H5zM8 9l3-6M16 9l-3-6M10 13v3M14 13v3',
  picture: 'M4 4h16v16H4zM4 16l5-5l4 4l2-2l5 5M15.5 8.5h.01',
  search: LENS,
  zoomIn: `${LENS}M7 10h6M10 7v6`,
  zoomOut: `${LENS}M7 10h6`,
};

type IconName = keyof typeof PATHS;

export const Icon = ({name}: {name: IconName}): VNode => (
  <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d={PATHS[name]} />
  </svg>
);

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** It keeps the keyboard's focus, which a disabled button would drop. */
  isIdle?: boolean;
  onClick: () => void;
}

export const IconButton = (props: IconButtonProps): VNode => (
  <button
    type="button"
    className="icon-button"
    aria-label={props.label}
    aria-disabled={props.isIdle}
    onClick={props.isIdle ? undefined : props.onClick}>
    <Icon name={props.icon} />
  </button>
);
