const MAX_NAME_COUNT = 3;

/** A prefix rule such as `utm_` matches keys of any length. */
const MAX_NAME_LENGTH = 32;

function truncateName(name: string): string {
  return name.length > MAX_NAME_LENGTH
    ? `${name.slice(0, MAX_NAME_LENGTH)}…`
    : name;
}

/** `Removed 5: utm_source, utm_medium, fbclid +2` */
export function formatRemovedParams(names: string[]): string {
  const shownNames = names.slice(0, MAX_NAME_COUNT).map(truncateName);
  const hiddenCount = names.length - shownNames.length;
  const summary = `Removed ${names.length}: ${shownNames.join(', ')}`;
  return hiddenCount > 0 ? `${summary} +${hiddenCount}` : summary;
}
