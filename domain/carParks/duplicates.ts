import { calculateBounds, isInBounds } from '../geo';
import type { Coordinates } from '../model/carPark';
import { normalizeText } from './search';

/** Allows for a spreadsheet that rounded the coordinates, or a pin that was set by hand. */
const POSITION_TOLERANCE_KM = 0.075;

export interface NamedLocation extends Coordinates {
  name: string;
}

/** Two records are the same car park when they have the same name and nearly the same position. */
export class DuplicateIndex<Item extends NamedLocation> {
  private readonly itemsByName = new Map<string, Item[]>();

  constructor(items: Item[] = []) {
    items.forEach((item) => this.add(item));
  }

  add(item: Item): void {
    const key = normalizeText(item.name);
    const items = this.itemsByName.get(key) ?? [];
    items.push(item);
    this.itemsByName.set(key, items);
  }

  find(location: NamedLocation): Item | undefined {
    const bounds = calculateBounds([location], POSITION_TOLERANCE_KM);
    return this.itemsByName.get(normalizeText(location.name))?.find((item) => isInBounds(item, bounds));
  }
}
