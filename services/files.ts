import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Undefined if the person chose none. */
export async function pickFile() {
  const picked = (await getDocumentAsync()).assets?.[0];
  return (
    picked && { name: picked.name, size: picked.size ?? 0, read: () => new File(picked.uri).arrayBuffer() }
  );
}

/** Hands a CSV file to the share sheet. */
export async function saveCsv(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
