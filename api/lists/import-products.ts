import { randomUUID } from 'node:crypto';
import { barcodeKey } from '@/domain/barcode';
import { fold } from '@/domain/search';
import type { Rows } from '../store';
import type { Importer } from './importer';
import type { ListedProduct } from './read-products';

export function productImporter(): Importer<ListedProduct> {
  const known = new Map<string, Pick<Rows['products'], 'name' | 'importId'>>();
  let revision = -1;
  return {
    async catchUp({ db, shop }) {
      // Under the lock, setupRevision is still that of the write before this one.
      if (shop.setupRevision > revision)
        for (const product of await db.products.find(
          { shopId: shop.id, deleted: false },
          { only: ['name', 'barcode', 'importId'] },
        )) {
          known.set(`name ${fold(product.name)}`, product);
          if (product.barcode) known.set(barcodeKey(product.barcode), product);
        }
      revision = shop.revision;
    },

    find(product) {
      const holder = product.barcode ? known.get(barcodeKey(product.barcode)) : undefined;
      return (
        known.get(`name ${fold(product.name)}`) ??
        (holder && { ...holder, remark: `${holder.name} is already here with this barcode.` })
      );
    },

    add: ({ db, shop }, products, importId) =>
      db.insertMany(
        'products',
        products.map((product) => ({
          ...product,
          id: randomUUID(),
          shopId: shop.id,
          deleted: false,
          importId,
        })),
      ),
  };
}
