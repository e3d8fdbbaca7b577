import { Screen } from '@/components/layout/Screen';
import { SaleList } from '@/components/purchase/SaleList';
import { Loaded } from '@/components/ui/States';
import { useChecks } from '@/hooks/useSales';

export default function ToCheck() {
  return (
    <Screen title="To check" fixed>
      <Loaded from={useChecks()}>
        {(sales) => (
          <SaleList
            sales={sales}
            pendingIds={new Set()}
            title="Nothing to check"
            body="No sale needs a second look."
          />
        )}
      </Loaded>
    </Screen>
  );
}
