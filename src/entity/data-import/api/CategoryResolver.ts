import { getCategoryName, listCategories } from '~/entity/product/core';
import type { CategoryRecord } from '~/shared/api';
import { LANGUAGES, type Language } from '~/shared/i18n/core';
import type { RecordInput, ShopStore } from '~/shared/storage/core';

import { normalizeWord } from '../model/createWordMatcher';
import { deriveImportId } from '../model/deriveImportId';
import type { ProductRow } from '../model/readProductRow';

type Category = RecordInput<CategoryRecord>;

/** Finds the shop's category for a row, or makes a new one. */
export class CategoryResolver {
  private readonly categoriesByKey = new Map<string, Category>();

  constructor(
    private readonly store: ShopStore,
    private readonly language: Language
  ) {
    for (const category of listCategories(store)) {
      if (category.kind) this.categoriesByKey.set(category.kind, category);
      if (category.name) this.categoriesByKey.set(normalizeWord(category.name), category);
    }
  }

  /** A row without a category goes to "Other", in whichever language the shop already has it. */
  resolveCategory({ categoryKind: kind, categoryName }: ProductRow): {
    id: string;
    newRecords: Category[];
  } {
    const names = categoryName
      ? [categoryName]
      : [this.language, ...LANGUAGES].map((language) => getCategoryName(undefined, language));
    const keys = kind ? [kind] : names.map(normalizeWord);
    const existing = keys.map((key) => this.categoriesByKey.get(key)).find(Boolean);
    if (existing) return { id: existing.id, newRecords: [] };

    const [key = ''] = keys;
    const id = deriveImportId(this.store.shop.id, `category ${key}`, this.store.catalogue.category);
    const category: Category = {
      type: 'category',
      id,
      isDeleted: false,
      kind,
      name: kind ? null : (names[0] ?? null),
    };
    this.categoriesByKey.set(key, category);
    return { id, newRecords: [category] };
  }
}
