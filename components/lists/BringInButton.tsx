import { router } from 'expo-router';
import type { ListKind } from '@/domain/schemas/list';
import { useRole } from '@/hooks/useRole';
import { Button } from '../ui/Button';

export const bringIn = (kind: ListKind) => router.push({ pathname: '/settings/import', params: { kind } });

/** For an empty list. Only the owner sees it. */
export const BringInButton = ({ kind }: { kind: ListKind }) =>
  useRole().me?.role === 'owner' && (
    <Button look="soft" icon="cloud-upload-outline" label="Bring in a list" onPress={() => bringIn(kind)} />
  );
