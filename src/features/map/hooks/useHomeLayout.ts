import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { ROUND_BUTTON_SIZE_DP } from '../../../shared/components/RoundButton';
import { spacing } from '../../../shared/constants/theme';
import type { Viewport } from '../utils/mapCamera';

/** Below this height, at the normal font scale, the full panel would leave too little map. */
const MIN_REGULAR_HEIGHT_DP = 760;
const BUTTONS_HEIGHT_DP = ROUND_BUTTON_SIZE_DP + spacing.sm;
/** The map that stays visible between the banners and an open sheet. */
const MIN_MAP_HEIGHT_DP = 130;

/** Used until the first layout, so that the map opens close to its final camera. */
const ESTIMATED_HEADER_SIZE = { width: 0, height: 110 };
const ESTIMATED_FOOTER_SIZE = { width: 0, height: 300 };

interface Size {
  width: number;
  height: number;
}

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface HomeLayout {
  viewport: Viewport;
  isCompact: boolean;
  maxSheetHeightDp: number;
  onScreenLayout: LayoutHandler;
  onHeaderLayout: LayoutHandler;
  /** For the panel, or for the space that an open sheet takes. */
  onFooterLayout: LayoutHandler;
}

function useMeasuredSize(initialSize: Size): [Size, LayoutHandler] {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: Math.round(layout.width), height: Math.round(layout.height) });
  }
  return [size, handleLayout];
}

export function useHomeLayout(): HomeLayout {
  const dimensions = useWindowDimensions();
  const [screen, onScreenLayout] = useMeasuredSize(dimensions);
  const [header, onHeaderLayout] = useMeasuredSize(ESTIMATED_HEADER_SIZE);
  const [footer, onFooterLayout] = useMeasuredSize(ESTIMATED_FOOTER_SIZE);

  const viewport = useMemo(
    () => ({
      widthDp: screen.width,
      heightDp: screen.height,
      padding: { top: header.height, bottom: footer.height },
      buttonsHeightDp: BUTTONS_HEIGHT_DP,
    }),
    [screen.width, screen.height, header.height, footer.height],
  );

  return {
    viewport,
    isCompact: screen.height / dimensions.fontScale < MIN_REGULAR_HEIGHT_DP,
    maxSheetHeightDp: screen.height - header.height - MIN_MAP_HEIGHT_DP,
    onScreenLayout,
    onHeaderLayout,
    onFooterLayout,
  };
}
