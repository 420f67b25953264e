/** A design is its defaults plus the buyer's changes, which are kept on the phone as a draft. */
import { useShallow } from 'zustand/react/shallow';

import { createPersistedStore } from '../../shared/persisted-store';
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

export type SubmittedDesign = PlaqueOptions & { memorialId: string; engravingText: string };

interface DesignDraft extends DesignValues {
  /** The key of an attempt to add the design to the cart, while its outcome is unknown. */
  idempotencyKey?: string;
}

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

export const useDesignStore = createPersistedStore<{
  drafts: Record<string, DesignDraft | undefined>;
}>({ drafts: {} }, { name: 'plaque-designs', version: 1 });

function formatDefaultText(memorial: MemorialSummary | undefined): string {
  return memorial ? `${memorial.fullName}\n${formatLifeYears(memorial)}` : TEXT_WITHOUT_MEMORIAL;
}

export function getDesignDraft(draftKey: string): DesignDraft | undefined {
  return useDesignStore.getState().drafts[draftKey];
}

/** Stores `draft`, or deletes the draft when it is undefined. */
export function setDesignDraft(draftKey: string, draft: DesignDraft | undefined): void {
  useDesignStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
}

export function changeDesign({ draftKey }: Design, values: DesignDraft): void {
  setDesignDraft(draftKey, { ...getDesignDraft(draftKey), ...values });
}

export function changeEngravingText(design: Design, text: string): void {
  changeDesign(design, {
    engravingText: text === design.defaultText ? undefined : text,
    // The default memorial can change while the draft exists.
    memorialId: design.options.memorialId,
  });
}

function useChanges<Selection>(
  draftKey: string,
  select: (changes: DesignValues) => Selection,
): Selection {
  return useDesignStore(useShallow(({ drafts }) => select(drafts[draftKey] ?? {})));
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

/** Ignores text that was written for another memorial, such as one that has since been deleted. */
function selectEngravingText(
  values: DesignValues | undefined,
  { memorialId }: PlaqueOptions,
): string | undefined {
  return (values?.memorialId ?? memorialId) === memorialId ? values?.engravingText : undefined;
}

export function useDesign(source: DesignSource): Design {
  const { draftKey, product, memorials, savedValues } = source;
  const options = useChanges(draftKey, (changes) =>
    resolveOptions(source, { ...savedValues, ...changes }),
  );
  const memorial = memorials.find(({ id }) => id === options.memorialId);
  const defaultText = selectEngravingText(savedValues, options) ?? formatDefaultText(memorial);
  return { draftKey, product, memorial, options, defaultText };
}

export function useEngravingText({ draftKey, options, defaultText }: Design): string {
  return useChanges(draftKey, (changes) => selectEngravingText(changes, options)) ?? defaultText;
}

export function getEngravingText({ draftKey, options, defaultText }: Design): string {
  return selectEngravingText(getDesignDraft(draftKey), options) ?? defaultText;
}
