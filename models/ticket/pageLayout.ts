/** Page dimensions in points (1/72 inch). */
export interface PageLayout {
  paperSize: 'A4' | 'Letter';
  width: number;
  height: number;
  margin: number;
}

const A4: PageLayout = { paperSize: 'A4', width: 595, height: 842, margin: 40 };
const LETTER: PageLayout = { paperSize: 'Letter', width: 612, height: 792, margin: 40 };

/** The regions whose `paperSize` is US-Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the page layout for an ISO 3166-1 `regionCode`; A4 when the region is unknown. */
export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}

/** The space around the page in the on-screen preview, in points. */
export const PREVIEW_GUTTER = 18;

/** Returns the width of the page and its gutters in CSS pixels (1/96 inch). */
export function getPreviewWidth(layout: PageLayout): number {
  return Math.ceil(((layout.width + 2 * PREVIEW_GUTTER) * 96) / 72);
}
