/** A design is its defaults plus the buyer's changes, which are kept on the phone as a draft. */
import { useShallow } from 'zustand/react/shallow';

import { getDraft, setDraft, useDraftStore } from '../editor/draft-store';
import { formatLifeYears, type MemorialSummary } from '../memorials/memorial';
import type { PlaqueFont } from '../plaques/plaque-fonts';
import type { Product } from './product';

const TEXT_WITHOUT_MEMORIAL = 'In loving\nmemory';

export interface PlaqueOptions {
  productId: string;
  memorialId: string | undefined;
  font: PlaqueFont;
  artworkId: string | null;
}

export type DesignValues = Partial<Omit<PlaqueOptions, 'productId'> & { engravingText: string }>;

/** A design without its current text, so that typing does not change it. */
export interface Design {
  draftKey: string;
  product: Product;
  memorial: MemorialSummary | undefined;
  options: PlaqueOptions;
  defaultText: string;
}

export interface DesignSource {
  draftKey: string;
  product: Product;
  /** The memorials to choose from. The first is the default. */
  memorials: MemorialSummary[];
  savedValues?: DesignValues;
}

export function formatDefaultText(memorial: MemorialSummary | undefined): string {
  return memorial ? `${memorial.fullName}\n${formatLifeYears(memorial)}` : TEXT_WITHOUT_MEMORIAL;
}

export function changeDesign({ draftKey }: Design, values: DesignValues): void {
  setDraft(draftKey, { changes: { ...getDraft(draftKey)?.changes, ...values }, previous: {} });
}

function useChanges<Selection>(
  draftKey: string,
  select: (changes: DesignValues) => Selection,
): Selection {
  return useDraftStore(useShallow(({ drafts }) => select(drafts[draftKey]?.changes ?? {})));
}

/** A draft is shared between products, so a choice that `product` lacks gets its default. */
function resolveOptions({ product, memorials }: DesignSource, values: DesignValues): PlaqueOptions {
  const { fonts, artworks } = product;
  const memorial = memorials.find(({ id }) => id === values.memorialId) ?? memorials[0];
  const artwork = artworks.find(({ id }) => id === values.artworkId) ?? artworks[0];
  return {
    productId: product.id,
    memorialId: memorial?.id,
    font: fonts.find((font) => font === values.font) ?? fonts[0] ?? 'roman',
    artworkId: artwork && values.artworkId !== null ? artwork.id : null,
  };
}

export function useDesign(source: DesignSource): Design {
  const { draftKey, product, memorials, savedValues } = source;
  const options = useChanges(draftKey, (changes) =>
    resolveOptions(source, { ...savedValues, ...changes }),
  );
  const memorial = memorials.find(({ id }) => id === options.memorialId);
  const defaultText = savedValues?.engravingText ?? formatDefaultText(memorial);
  return { draftKey, product, memorial, options, defaultText };
}

export function useEngravingText({ draftKey, defaultText }: Design): string {
  return useChanges(draftKey, (changes) => changes.engravingText) ?? defaultText;
}

export function getEngravingText({ draftKey, defaultText }: Design): string {
  return getDraft<DesignValues>(draftKey)?.changes.engravingText ?? defaultText;
}
