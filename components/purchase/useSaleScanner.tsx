import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { sortBy } from '@/domain/lists';
import { barcodeWrite } from '@/domain/queued-writes';
import { conflict } from '@/domain/refusal';
import type { Product } from '@/domain/schemas/catalogue';
import type { Member } from '@/domain/schemas/member';
import { searchByName } from '@/domain/search';
import { startSale } from '@/hooks/useBill';
import { newWriteMeta } from '@/hooks/useQueue';
import { useScan } from '@/hooks/useScan';
import { useSell } from '@/hooks/useSell';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { SearchBox } from '../ui/TextBox';
import type { Options } from './SaleOptions';
import { Viewfinder } from './Viewfinder';

const MOST_SHOWN = 5;

function WhichProduct({ onPick }: { onPick(product?: Product): void }) {
  const [query, setQuery] = useState('');
  const onSale = useCounter().products.filter(({ archived }) => !archived);
  const found = sortBy(searchByName(onSale, query), (product) => Number(product.barcode !== null));
  return (
    <Dialog title="Which product?" onClose={() => onPick()}>
      <Text quiet center>
        This barcode is new. From now on it sells what you pick.
      </Text>
      <SearchBox label="Find a product" value={query} onChangeText={setQuery} />
      {found.slice(0, MOST_SHOWN).map((product) => (
        <Button key={product.id} look="soft" label={product.name} commits onPress={() => onPick(product)} />
      ))}
      {found.length > MOST_SHOWN && (
        <Text quiet center>{`${found.length - MOST_SHOWN} more. Type to find it.`}</Text>
      )}
      {found.length === 0 && (
        <Text quiet center>
          No such product. Add it in Services and products, then scan again.
        </Text>
      )}
    </Dialog>
  );
}

/** Scans in the middle of a sale. A barcode sells its product, and a tag selects its pet or starts its owner's bill. */
export function useSaleScanner(member: Member | undefined, options: Options, onSold?: () => void) {
  const { queue } = useCounter();
  const { finish } = useLocalSearchParams<{ finish?: 'back' }>();
  const { sell } = useSell();
  const [asking, setAsking] = useState<{ answer(product?: Product): void }>();
  const [cameraOpen, setCameraOpen] = useState(false);

  async function learn(scanned: string) {
    const product = await new Promise<Product | undefined>((answer) => setAsking({ answer }));
    setAsking(undefined);
    if (product) await queue.add([barcodeWrite(newWriteMeta(), product, scanned)]);
    return product;
  }

  const { scan, problem, setProblem } = useScan({
    onTag: ({ memberId, petId }) => startSale(memberId, { petId, finish, replace: true }),
    async onBarcode(scanned, known) {
      const item = known ?? (await learn(scanned));
      if (item?.archived)
        throw conflict('archived', `${item.name} is archived. Restore it in Services and products.`);
      if (item && member && (await sell(member, { ...options, item }))) onSold?.();
    },
  });

  const closeCamera = () => setCameraOpen(false);
  const view = (
    <>
      <Notice tone="gold" text={problem} />
      {asking && <WhichProduct onPick={asking.answer} />}
      {cameraOpen && (
        <Dialog title="Scan a barcode" onClose={closeCamera}>
          <Viewfinder
            onProblem={setProblem}
            onStop={closeCamera}
            onScan={(text) => {
              closeCamera();
              scan(text);
            }}
          />
        </Dialog>
      )}
    </>
  );
  return { view, openCamera: () => setCameraOpen(true) };
}
