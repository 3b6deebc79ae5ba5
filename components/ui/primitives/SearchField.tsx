import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { spacing } from '@/constants/layout';
import { createStyles, useTheme } from '@/constants/theme';

import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({
  label,
  placeholder,
  value,
  autoFocus,
  onChangeText,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap="none" style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={colors.mutedText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputStyles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear" variant="plain" onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({ box: { paddingLeft: spacing.md } }));
