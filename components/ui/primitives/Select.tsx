import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { fontFamilies } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';
import { createStyles, useTheme } from '@/constants/theme';

import { ChipGroup, type Option } from './Chip';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  placeholder?: string;
  isSearchable?: boolean;
  isDisabled?: boolean;
  onChange: (value: Value) => void;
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

export function Select<Value extends string | number>({
  label,
  hint,
  error,
  options,
  value,
  placeholder = 'Choose',
  isSearchable = true,
  isDisabled,
  onChange,
}: SelectProps<Value>): ReactElement {
  const { tones } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const dropdownRef = useRef<IDropdownRef>({ open: () => {}, close: () => {} });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Dropdown writes an index onto each item, so it receives copies.
  const items = options.map((option) => ({ ...option }));
  const selectedItem = items.find((item) => item.value === value);

  /** Dropdown's list is inside one accessible view, and VoiceOver cannot reach the children of such a view. */
  async function showOptions(): Promise<void> {
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) setIsSheetOpen(true);
    else dropdownRef.current.open();
  }

  function selectFromSheet(selectedValue: Value): void {
    setIsSheetOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden>
          <Dropdown
            ref={dropdownRef}
            data={items}
            labelField="label"
            valueField="value"
            value={selectedItem ?? null}
            placeholder={placeholder}
            search={isSearchable}
            renderInputSearch={(filterOptions) => <OptionSearchField onSearch={filterOptions} />}
            disable={isDisabled}
            autoScroll={false}
            inverted={false}
            accessibilityLabel={label}
            fontFamily={fontFamilies.regular}
            activeColor={tones.primary.fill}
            renderRightIcon={() => <Icon name="chevron-down" color="muted" />}
            onChange={(item: Option<Value>) => onChange(item.value)}
            style={[
              inputStyles.box,
              styles.trigger,
              Boolean(error) && inputStyles.invalid,
              isDisabled && inputStyles.disabled,
            ]}
            containerStyle={styles.menu}
            placeholderStyle={styles.placeholder}
            selectedTextStyle={styles.text}
            itemTextStyle={styles.text}
          />
        </View>
        {/* Dropdown's own trigger has no role and does not announce its value. */}
        <Touchable
          aria-label={`${label}, ${selectedItem?.label ?? placeholder}`}
          disabled={isDisabled}
          onPress={() => void showOptions()}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Sheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <ChipGroup label={label} options={options} value={value} onChange={selectFromSheet} />
      </Sheet>
    </Field>
  );
}

const useStyles = createStyles((theme) => ({
  trigger: { paddingHorizontal: spacing.md },
  menu: {
    // Dropdown adds the status bar's height, which edge-to-edge Android already includes in its coordinates.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  placeholder: { color: theme.colors.mutedText },
  text: { color: theme.colors.text },
  search: { padding: spacing.sm },
}));
