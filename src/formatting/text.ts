/** Joins the parts that are present: "Winter Gala · Bartender". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

/** Returns the first letters of the first and the last word. */
export function getInitials(name: string): string {
  const words = splitWords(name);
  return (
    words
      .filter((_, index) => index === 0 || index === words.length - 1)
      // Array.from splits by code point, which keeps a surrogate pair whole.
      .map((word) => Array.from(word)[0] ?? '')
      .join('')
      .toUpperCase()
  );
}

// On Hermes, localeCompare builds a native collator for every comparison.
const collator = new Intl.Collator();

export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
