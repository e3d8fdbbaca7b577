import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { explain } from '@/contexts/toast';
import { barcode, looksLikeCode, productWithBarcode } from '@/domain/barcode';
import { invalid } from '@/domain/refusal';
import type { Product } from '@/domain/schemas/catalogue';
import { readTagCode } from '@/domain/tag-code';
import { cachedPetWithTag, ownerOfTag } from '@/repositories/members';
import { Unreachable } from '@/services/http';
import { scans } from '@/services/key-reader';
import { asUsKeys } from '@/services/us-keys';
import { useHardwareInput } from './useHardwareInput';

interface Handlers {
  onTag(found: { memberId: string; petId: string }): unknown;
  /** With no product, the barcode is a new one. */
  onBarcode?(scanned: string, product?: Product): unknown;
}

/** Turns what a scanner reads into a pet or a product, in order. It hears a keyboard-style one by itself. */
export function useScan({ onTag, onBarcode }: Handlers) {
  const { products, queue } = useCounter();
  const [problem, setProblem] = useState<string>();
  const previous = useRef<Promise<unknown>>(Promise.resolve());

  function productOf(text: string) {
    const unsent = queue.state
      .getState()
      .items.flatMap(({ change, refusal }) => (change.kind === 'barcode' && !refusal ? [change] : []));
    const taughtId = productWithBarcode(unsent, text)?.productId;
    return products.find(({ id }) => id === taughtId) ?? productWithBarcode(products, text);
  }

  async function handle(typed: string) {
    const readings = [typed, asUsKeys(typed)];
    const text =
      readings.find((each) => productOf(each) ?? cachedPetWithTag(readTagCode(each))) ??
      readings.find(looksLikeCode) ??
      typed;
    const product = productOf(text);
    const tagCode = !product && readTagCode(text);
    const otherCode = readings.map(readTagCode).find((code) => code && code !== tagCode);
    if (tagCode)
      return onTag(
        await ownerOfTag(tagCode).catch((error) =>
          otherCode ? ownerOfTag(otherCode) : Promise.reject(error),
        ),
      );
    if (/\/join\/[\w-]+$/.test(text))
      throw invalid('code', 'That is a join QR, for the customer’s phone. Scan the pet’s tag.');
    const scanned = !text.includes('://') && barcode.safeParse(text).data;
    if (scanned && onBarcode) return onBarcode(scanned, product);
    throw invalid(
      'code',
      product
        ? `That is ${product.name}. Pick the member first.`
        : 'That code is not a pet tag. Try the tag, or search by name.',
    );
  }

  function scan(text: string) {
    previous.current = previous.current
      .then(() => handle(text.trim()))
      .then(
        () => setProblem(undefined),
        (error) =>
          setProblem(
            error instanceof Unreachable
              ? 'Needs internet: this tag isn’t on the tablet. Search by name instead.'
              : explain(error),
          ),
      );
  }
  useHardwareInput(scans, useIsFocused(), scan);
  return { scan, problem, setProblem };
}
