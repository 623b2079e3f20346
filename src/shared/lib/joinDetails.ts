/** Joins the non-empty `parts` of a caption: `Shirur · 98765 43210`. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
