import { useQuery } from '@tanstack/react-query';
import { importsQuery } from '@/repositories/lists';

export const useImports = () => useQuery(importsQuery);
