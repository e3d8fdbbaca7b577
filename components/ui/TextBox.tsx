import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { noteActivity } from '@/contexts/activity';
import { useLook } from '@/contexts/look';
import { useScanInField } from '@/hooks/useScanInField';
import { radii } from '@/theme/tokens';
import { Button } from './Button';
import { Row } from './Flow';
import { Icon, type IconName } from './Icon';
import { fontOf, MOST_FONT_SCALE } from './Text';

export interface TextBoxProps extends TextInputProps {
  label: string;
  icon?: IconName;
  wrong?: boolean;
  end?: ReactNode;
  /** For a field that a scanner or a password manager is meant to type into. */
  keepsScans?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, icon, wrong, end, multiline, keepsScans, ...rest }: TextBoxProps) {
  const scanGuard = useScanInField(rest);
  const { colors, control, type } = useLook();
  const [focused, setFocused] = useState(false);
  const borderColor = wrong ? colors.red.ink : focused ? colors.main : colors.edge;
  return (
    <Row
      gap={0}
      style={{
        borderWidth: 2,
        borderColor,
        borderRadius: radii.control,
        backgroundColor: colors.card,
        paddingLeft: icon ? 20 : 0,
        paddingRight: 2,
      }}
    >
      {icon && <Icon name={icon} color={colors.quiet} />}
      <TextInput
        aria-label={label}
        autoCorrect={Boolean(multiline)}
        multiline={multiline}
        maxFontSizeMultiplier={MOST_FONT_SCALE}
        placeholderTextColor={colors.quiet}
        onChange={noteActivity}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: control - 4,
            paddingHorizontal: 16,
            color: colors.ink,
            outlineWidth: 0,
            outlineStyle: 'solid',
          },
          { ...fontOf(type.body.fontFamily), fontSize: type.button.fontSize },
          multiline && { minHeight: control * 3, paddingVertical: 16, textAlignVertical: 'top' },
        ]}
        {...rest}
        {...(!keepsScans && scanGuard)}
      />
      {end}
    </Row>
  );
}

export const SearchBox = ({
  onChangeText,
  ...rest
}: TextBoxProps & { value: string; onChangeText(text: string): void }) => (
  <TextBox
    icon="search-outline"
    placeholder={rest.label}
    autoCapitalize="none"
    returnKeyType="search"
    onChangeText={onChangeText}
    end={
      rest.value !== '' && (
        <Button
          look="quiet"
          size="small"
          iconOnly
          icon="close"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )
    }
    {...rest}
  />
);
