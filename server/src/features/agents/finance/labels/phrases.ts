/**
 * Comma-separated phrases for each language. A phrase matches whole words in any letter case, with or without accents,
 * and a space in it stands for any punctuation or none: `rechnungs nr` matches "Rechnungs-Nr." and "Rechnungsnr".
 */
export type Phrases = Partial<Record<'any' | 'en' | 'de' | 'fr' | 'nl' | 'es' | 'it', string>>;

/** The labels of one field, the most specific group first. */
export type RankedLabels = Phrases[];
