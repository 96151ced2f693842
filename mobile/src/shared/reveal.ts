/** A field's claims to be in view, the strongest first. */
export const RANKS = ['focused', 'wrong', 'visited', 'untouched'] as const;
export type Rank = (typeof RANKS)[number] | 'notice';

export interface Span {
  top: number;
  bottom: number;
}

const MARGIN = 8;

/** How far down to scroll, or up if negative, to show a field and, where both fit, the page's warning or error. */
export function offsetToReveal(viewport: Span, field: Span, rank: Rank, notice?: Span | null): number {
  const both = notice && { top: Math.min(field.top, notice.top), bottom: Math.max(field.bottom, notice.bottom) };
  const fit = both && both.bottom - both.top + 2 * MARGIN <= viewport.bottom - viewport.top;
  // A page opens at its top, unless it is a notice that pushes its first field down.
  if (!fit && rank === 'untouched') return 0;

  const { top, bottom } = fit ? both : field;
  const below = bottom + MARGIN - viewport.bottom;
  return below > 0 ? below : Math.min(0, top - MARGIN - viewport.top);
}
