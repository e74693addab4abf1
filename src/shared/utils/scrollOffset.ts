import { spacing } from '../constants/theme';

const FIELD_MARGIN_DP = spacing.sm;

/** In dp from the top of the scrolled content. */
interface VerticalSpan {
  top: number;
  height: number;
}

/** The nearest offset that shows all of `field`, or its bottom, where the caret is, if too tall. */
export function getRevealingScrollOffset(field: VerticalSpan, viewport: VerticalSpan): number {
  const maxOffset = field.top - FIELD_MARGIN_DP;
  const minOffset = field.top + field.height + FIELD_MARGIN_DP - viewport.height;
  return Math.max(0, minOffset, Math.min(viewport.top, maxOffset));
}
