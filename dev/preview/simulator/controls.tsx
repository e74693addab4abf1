import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement, ReactNode } from 'react';

type IconName = keyof typeof glyphMap;

export function Glyph({ name }: { name: IconName }): ReactElement {
  return (
    <span className="glyph" aria-hidden>
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}

interface PanelButtonProps {
  icon: IconName;
  label: string;
  onClick: () => void;
  /** Makes the button a toggle. */
  isPressed?: boolean;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function PanelButton(props: PanelButtonProps): ReactElement {
  return (
    <button
      className={props.isPrimary ? 'panel-button primary' : 'panel-button'}
      aria-pressed={props.isPressed}
      disabled={props.isDisabled}
      onClick={props.onClick}
    >
      <Glyph name={props.icon} />
      {props.label}
    </button>
  );
}

interface PanelSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function PanelSection({ title, detail, children }: PanelSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <header>
        <h2>{title}</h2>
        <span>{detail}</span>
      </header>
      {children}
    </section>
  );
}
