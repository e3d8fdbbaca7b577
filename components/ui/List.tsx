import { FlatList, type FlatListProps } from 'react-native';
import { useLook } from '@/contexts/look';

export const LIST_GAP = 12;

/** A long list that fills a `fixed` Screen and draws only the rows near the view. */
export function List<Item>({ data, ...rest }: FlatListProps<Item>) {
  const { gutter } = useLook();
  return (
    <FlatList
      data={data}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={3}
      // The list reaches a little past its column, so that it does not clip its rows' shadows.
      style={{ flex: 1, marginHorizontal: -12, marginBottom: -gutter }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: LIST_GAP,
        paddingHorizontal: 12,
        paddingBottom: gutter,
      }}
      {...rest}
    />
  );
}
