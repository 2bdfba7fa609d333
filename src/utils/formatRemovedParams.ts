const MAX_NAME_COUNT = 3;

/** `Removed 5: utm_source, utm_medium, fbclid +2` */
export function formatRemovedParams(names: string[]): string {
  const shownNames = names.slice(0, MAX_NAME_COUNT);
  const hiddenCount = names.length - shownNames.length;
  const summary = `Removed ${names.length}: ${shownNames.join(', ')}`;
  return hiddenCount > 0 ? `${summary} +${hiddenCount}` : summary;
}
