import type { ListedVendor } from '@prepaid-tag/contract/vendors';

// So that "cafe" finds "Café", and a phone's curly apostrophe finds a straight one.
function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** The vendors whose name or category holds every typed word. */
export function searchVendors(vendors: ListedVendor[], typed: string): ListedVendor[] {
  const words = plain(typed).split(/\s+/);
  return vendors.filter(({ name, category }) => {
    const text = plain(`${name} ${category}`);
    return words.every((word) => text.includes(word));
  });
}
