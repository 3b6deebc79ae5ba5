import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { ChipGroup, type Option } from './Chip';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { SelectMenu } from './SelectMenu';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  placeholder?: string;
  isSearchable?: boolean;
  isDisabled?: boolean;
  onChange: (value: Value) => void;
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
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [openList, setOpenList] = useState<'menu' | 'sheet' | null>(null);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const listProps = { label, options, value, onChange: selectOption };

  /** Dropdown's list is inside one accessible view, and VoiceOver cannot reach the children of such a view. */
  async function showOptions(): Promise<void> {
    const usesVoiceOver = Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
    setOpenList(usesVoiceOver ? 'sheet' : 'menu');
  }

  function closeList(): void {
    setOpenList(null);
  }

  function selectOption(selectedValue: Value): void {
    closeList();
    onChange(selectedValue);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <Touchable
          aria-label={`${label}, ${selectedLabel ?? placeholder}`}
          disabled={isDisabled}
          onPress={() => void showOptions()}
          style={[
            inputStyles.box,
            styles.trigger,
            Boolean(error) && inputStyles.invalid,
            isDisabled && inputStyles.disabled,
          ]}
        >
          <Text color={selectedLabel === undefined ? 'muted' : 'default'}>
            {selectedLabel ?? placeholder}
          </Text>
          <Icon name="chevron-down" color="muted" />
        </Touchable>
        {openList === 'menu' && <SelectMenu {...listProps} isSearchable={isSearchable} onClose={closeList} />}
      </View>
      <Sheet isOpen={openList === 'sheet'} title={label} onClose={closeList}>
        <ChipGroup {...listProps} />
      </Sheet>
    </Field>
  );
}

const useStyles = createStyles(() => ({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
  },
}));
