import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { fontFamilies } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';
import { createStyles, useTheme } from '@/constants/theme';

import type { Option } from './Chip';
import { SearchField } from './SearchField';

interface SelectMenuProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  isSearchable: boolean;
  onChange: (value: Value) => void;
  onClose: () => void;
}

function OptionSearchField({ onSearch }: { onSearch: (text: string) => void }): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState('');

  function changeText(nextText: string): void {
    setText(nextText);
    onSearch(nextText);
  }

  return (
    <View style={styles.search}>
      <SearchField label="Search" value={text} onChangeText={changeText} />
    </View>
  );
}

/**
 * Opens next to its parent when it mounts. Dropdown's own trigger has no role and no pressed state, so it is
 * invisible and only positions the menu.
 */
export function SelectMenu<Value>({
  label,
  options,
  value,
  isSearchable,
  onChange,
  onClose,
}: SelectMenuProps<Value>): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const dropdownRef = useRef<IDropdownRef>({ open: () => {}, close: () => {} });
  // Dropdown writes an index onto each item, so it receives copies.
  const items = options.map((option) => ({ ...option }));

  useEffect(() => dropdownRef.current.open(), []);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.anchor]}>
      <Dropdown
        ref={dropdownRef}
        data={items}
        labelField="label"
        valueField="value"
        value={items.find((item) => item.value === value) ?? null}
        search={isSearchable}
        renderInputSearch={(filterOptions) => <OptionSearchField onSearch={filterOptions} />}
        autoScroll={false}
        inverted={false}
        accessibilityLabel={label}
        fontFamily={fontFamilies.regular}
        activeColor={tones.primary.fill}
        onChange={(item: Option<Value>) => onChange(item.value)}
        onBlur={onClose}
        style={StyleSheet.absoluteFill}
        containerStyle={styles.menu}
        itemTextStyle={styles.text}
      />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  anchor: { opacity: 0 },
  menu: {
    // Dropdown adds the status bar's height, which edge-to-edge Android already includes in its coordinates.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
    boxShadow: `0 6px 20px ${theme.colors.shadow}`,
  },
  text: { color: theme.colors.text },
  search: { padding: spacing.sm },
}));
