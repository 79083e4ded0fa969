/** Joins the non-empty parts of a caption, as in "140 m away · 2 hours ago". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
