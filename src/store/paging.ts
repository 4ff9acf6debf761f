import uniqBy from 'lodash/uniqBy';
import type {Saga} from './effects';

const MAX_PAGE_SIZE = 200;

export type PagedItems<Item> = {items: Item[]; hasMore: boolean};

/** Reads the first `itemCount` items of a paged route. A page shorter than `limit` is the last. */
export function* loadPages<Item extends {id: string}>(
  itemCount: number,
  loadPage: (limit: number, loadedItems: Item[]) => Saga<Item[]>,
): Saga<PagedItems<Item>> {
  const items: Item[] = [];
  let hasMore = true;
  while (hasMore && items.length < itemCount) {
    const limit = Math.min(itemCount - items.length, MAX_PAGE_SIZE);
    const page = yield* loadPage(limit, items);
    items.push(...page);
    hasMore = page.length === limit;
  }
  // A write between two requests can move an item onto the next page as well.
  return {items: uniqBy(items, 'id'), hasMore};
}
