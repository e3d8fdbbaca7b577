import { View } from 'react-native';
import { useLook } from '@/contexts/look';
import type { Instant } from '@/domain/calendar';
import type { ListKind } from '@/domain/schemas/list';
import { useImports } from '@/hooks/useImports';
import { radii } from '@/theme/tokens';
import { EmptyNotice } from '../ui/States';
import { countOf } from './Outcome';

/** An import under way. `since` tells it from earlier ones. */
export function Progress({ kind, total, since }: { kind: ListKind; total: number; since: Instant }) {
  const { colors } = useLook();
  const added = Math.min(total, useImports().data?.find(({ at }) => at >= since)?.added ?? 0);
  return (
    <EmptyNotice
      icon="cloud-upload-outline"
      title={`Adding ${countOf(kind, total)}`}
      body={`${added} so far. Other tablets can go on selling.`}
    >
      <View
        role="progressbar"
        aria-label="Added"
        aria-valuenow={added}
        aria-valuemax={total}
        style={{
          width: 560,
          maxWidth: '100%',
          height: 20,
          borderRadius: radii.pill,
          overflow: 'hidden',
          backgroundColor: colors.edge,
        }}
      >
        <View
          style={{ flex: 1, minWidth: 20, width: `${(added / total) * 100}%`, backgroundColor: colors.main }}
        />
      </View>
    </EmptyNotice>
  );
}
