import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** The record that the address names, for its form. If it is deleted elsewhere the form stays an edit, and cannot make it anew. */
export function useEdited<Listed extends { id: string }>(records: readonly Listed[]) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const current = records.find((record) => record.id === id);
  const [opened] = useState(current);
  return current ?? opened;
}
