interface PriceParts {
  /** The digits with their separators. Empty where the text has no digit. */
  numberText: string;
  /** The text before and after the number, without signs. In a valid price, currency marks. */
  affixes: string[];
  isNegative: boolean;
}

/** Prefix, number and suffix. A point after a letter (`Rs.500`) belongs to the prefix. */
const PRICE_PARTS = /^((?:\p{L}\.|[^\p{Nd}.,])*)(.*\p{Nd})?(.*)$/su;
/** The dash that stands for a zero fraction in `45,-` and `45.–`. */
const ZERO_FRACTION_DASH = /(?<=\d[.,])[-–—]+(?=\D*$)/;
const MINUS_SIGN = /[-−–]/;
const SIGNS_AND_SPACING = /[-−–+()\s\p{Cf}]/gu;

export function splitPriceText(text: string): PriceParts {
  const normalizedText = text.normalize('NFKC').replace(ZERO_FRACTION_DASH, '00');
  const [, prefix = '', numberText = '', suffix = ''] = PRICE_PARTS.exec(normalizedText) ?? [];
  return {
    numberText,
    affixes: [prefix, suffix].map((affix) => affix.replace(SIGNS_AND_SPACING, '')).filter(Boolean),
    // Accounting notation puts a negative amount in parentheses.
    isNegative: MINUS_SIGN.test(prefix + suffix) || prefix.includes('('),
  };
}
