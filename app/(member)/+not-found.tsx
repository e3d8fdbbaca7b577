import { DeadEnd } from '@/components/card/DeadEnd';

/** Whoever mistypes an address is most likely a member, and must not land on the counter's sign-in. */
export default function NotFound() {
  return (
    <DeadEnd
      title="There is nothing at this address"
      body="Check the address, or scan the shop’s QR again."
    />
  );
}
