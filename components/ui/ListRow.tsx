import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '@/contexts/look';
import { cardSurface } from './Card';
import { Fill, Row } from './Flow';
import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  lead?: ReactNode;
  /** Badges or a button, at the end of the row. On a narrow screen they go below. */
  children?: ReactNode;
  below?: ReactNode;
  struck?: boolean;

  chevron?: boolean;
  onPress?(): unknown;
  /** Set when a row that can be pressed holds a button too, so that a screen reader reaches both. */
  holdsButton?: boolean;
}

export function ListRow({
  title,
  detail,
  lead,
  children,
  below,
  struck,
  chevron,
  onPress,
  holdsButton,
}: Props) {
  const { colors, narrow, control } = useLook();

  const words = (
    <>
      <Text kind="heading" struck={struck} quiet={struck}>
        {title}
      </Text>
      {detail ? <Text quiet>{detail}</Text> : null}
    </>
  );
  const content = (
    <>
      <Row wrap={narrow} style={{ minHeight: control, rowGap: 8 }}>
        {lead}
        <Fill style={narrow && { minWidth: control * 2.7 }}>
          {holdsButton && onPress ? (
            <Press commits onPress={onPress}>
              {words}
            </Press>
          ) : (
            words
          )}
        </Fill>
        {children}
        {chevron && !(narrow && children) && <Icon name="chevron-forward" color={colors.quiet} />}
      </Row>
      {below}
    </>
  );
  const style = [cardSurface(colors), { paddingVertical: 12, paddingHorizontal: 16, gap: 8 }];
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Press
      onPress={onPress}
      commits
      style={style}
      {...(holdsButton && { role: undefined, accessible: false, tabIndex: -1 })}
    >
      {content}
    </Press>
  );
}
