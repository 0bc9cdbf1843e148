import { t } from 'i18next';

const MINUS_SIGN = '−';
const integerFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });

/** "1,712" */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "+3", "0" or "−7" */
export function formatSignedNumber(value: number, fractionDigits = 0): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${value > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** "2nd" */
export function formatOrdinal(value: number): string {
  return t('ordinal', { count: value, ordinal: true });
}

/** "47 – 41" */
export function formatScorePair(firstScore: number, secondScore: number): string {
  return `${firstScore} – ${secondScore}`;
}
