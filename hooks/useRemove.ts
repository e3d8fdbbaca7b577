import { confirm } from '@/contexts/question';
import { showToast } from '@/contexts/toast';
import type { servicesApi } from '@/domain/endpoints/catalogue';
import { save } from '@/repositories/server';
import { useRole } from './useRole';

/** The owner's Delete, for a service, product, offer or staff member. It says whether that was deleted or archived. */
export function useRemove(endpoint: typeof servicesApi.remove) {
  const { obtain } = useRole();
  return async (id: string, name: string) => {
    const body = 'If any booking, sale or record refers to it, it is archived instead and the history stays.';
    if (!(await obtain('owner')) || !(await confirm(`Delete ${name}?`, body, 'Delete'))) return false;
    const { outcome } = await save(endpoint, { params: { id } });
    showToast(outcome === 'deleted' ? `${name} was deleted.` : `${name} was archived, to keep the history.`);
    return true;
  };
}
