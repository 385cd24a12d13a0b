import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../base/Icon';
import { IconButton } from '../buttons/IconButton';
import { useLargeText } from '../theme/theme';
import { Input } from './Input';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ label, value, onChange, onSubmit }: Props): ReactNode {
  const largeText = useLargeText();
  return (
    <View className="flex-row items-center rounded-lg border border-canvas bg-canvas pl-3 web:focus-within:border-brand">
      <Icon name="search" size={18} color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={largeText ? 'Search' : label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="pl-2"
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={20}
          color="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
