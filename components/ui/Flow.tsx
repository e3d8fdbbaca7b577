import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLook } from '@/contexts/look';

const GAPS = StyleSheet.create({
  0: { gap: 0 },
  8: { gap: 8 },
  12: { gap: 12 },
  16: { gap: 16 },
  24: { gap: 24 },
  32: { gap: 32 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  grow: { flexGrow: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  gridRow: { flexDirection: 'row', flexGrow: 1 },
});

interface Props extends ViewProps {
  gap?: keyof typeof GAPS;
  /** Takes the room that is left. */
  grow?: boolean;
  center?: boolean;
}

export const Column = ({ gap = 16, grow, center, style, ...rest }: Props) => (
  <View style={[GAPS[gap], grow && styles.grow, center && styles.center, style]} {...rest} />
);

export const Row = ({
  gap = 16,
  grow,
  center,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) => (
  <View
    style={[
      GAPS[gap],
      styles.row,
      grow && styles.grow,
      wrap && styles.wrap,
      spread && styles.spread,
      center && styles.center,
      style,
    ]}
    {...rest}
  />
);

/** In a row, takes the width that is left and lets its text wrap or shorten. */
export const Fill = ({ style, ...rest }: ViewProps) => <View style={[styles.fill, style]} {...rest} />;

/** Side by side on a wide screen, in these shares, and one above the other otherwise. */
export function Split({ shares = [], children }: PropsWithChildren<{ shares?: number[] }>) {
  const { wide } = useLook();
  return (
    <View style={{ flexGrow: 1, flexDirection: wide ? 'row' : 'column', gap: 16, columnGap: 20 }}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={wide ? { flex: shares[index] ?? 1 } : { flexGrow: index }}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Equal cells in rows. With `grow` the rows share the height that is left; with `stretchLast` a short row has no hole. */
export function Grid({
  columns,
  gap = 16,
  grow,
  stretchLast,
  children,
  ...rest
}: Props & { columns: number; stretchLast?: boolean }) {
  const cells = Children.toArray(children);
  return (
    <Column gap={gap} grow={grow} {...rest}>
      {Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => (
        <View key={row} style={[GAPS[gap], styles.gridRow]}>
          {Array.from(
            { length: stretchLast ? Math.min(columns, cells.length - row * columns) : columns },
            (_, column) => (
              <Fill key={column}>{cells[row * columns + column]}</Fill>
            ),
          )}
        </View>
      ))}
    </Column>
  );
}
