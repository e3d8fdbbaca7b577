import { SessionGate } from '@/components/access/SessionGate';
import { ShopGate } from '@/components/access/ShopGate';
import { TillGate } from '@/components/access/TillGate';
import { Ripples } from '@/components/layout/Ripples';
import { Routes } from '@/components/layout/Routes';

export { Recovery as ErrorBoundary } from '@/components/layout/Recovery';

/** Each gate shows its own screen in place of the routes, so no address leads around it. */
export default function CounterLayout() {
  return (
    <Ripples>
      <SessionGate>
        <ShopGate>
          <TillGate>
            <Routes />
          </TillGate>
        </ShopGate>
      </SessionGate>
    </Ripples>
  );
}
