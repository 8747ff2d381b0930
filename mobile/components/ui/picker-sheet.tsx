import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';
import { matchesQuery } from '@/lib/format/text';

import { CheckRow } from './check-row';
import type { Option } from './option';
import { GroupItem, RowGroup } from './row-group';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { SheetModal, type SheetStateProps } from './sheet-modal';
import { Text } from './text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface PickerSheetProps<TValue extends string> extends SheetStateProps {
  title: string;
  options: readonly Option<TValue>[];
  value?: TValue | null;
  /** Shown when `options` is empty. */
  emptyText?: string;
  /** The sheet closes when this succeeds, and stays open when a returned promise rejects. */
  onChange: (value: TValue) => unknown;
}

/** Picks one option. A long list is virtualized and gets a search field. */
export function PickerSheet<TValue extends string>({
  title,
  options,
  value,
  emptyText = 'There is nothing to choose from yet.',
  onChange,
  ...sheetProps
}: PickerSheetProps<TValue>): ReactNode {
  function renderOption(option: Option<TValue>): ReactElement {
    async function selectAndClose(): Promise<void> {
      await onChange(option.value);
      sheetProps.onClose();
    }
    return (
      <CheckRow
        key={option.value}
        role="radio"
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        isChecked={option.value === value}
        onPress={selectAndClose}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} description={options.length === 0 ? emptyText : undefined} {...sheetProps}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }
  return (
    <SheetModal isFullHeight {...sheetProps}>
      <SearchableOptions title={title} options={options} renderOption={renderOption} />
    </SheetModal>
  );
}

interface SearchableOptionsProps<TValue extends string> {
  title: string;
  options: readonly Option<TValue>[];
  renderOption: (option: Option<TValue>) => ReactElement;
}

function SearchableOptions<TValue extends string>({
  title,
  options,
  renderOption,
}: SearchableOptionsProps<TValue>): ReactNode {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const matches = options.filter((option) => matchesQuery(`${option.label} ${option.description ?? ''}`, query));

  return (
    <>
      <View className="gap-3 px-5 pb-3 pt-2">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <SearchField value={query} onChangeText={setQuery} />
        {matches.length === 0 && <Text color="muted">No matches. Check the spelling.</Text>}
      </View>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + SCREEN_MARGIN }}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderOption(item)}
          </GroupItem>
        )}
      />
    </>
  );
}
