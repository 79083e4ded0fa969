/** Rounding never shows a part as 0% or as 100%. */
export function formatShare(fraction, formatPercent) {
  if (fraction > 0 && fraction < 0.01) {
    return `<${formatPercent(0.01)}`;
  }
  if (fraction > 0.99 && fraction < 1) {
    return `>${formatPercent(0.99)}`;
  }
  return formatPercent(fraction);
}
