import type { ReactNode } from 'react';
import { View } from 'tamagui';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  readonly label: string;
  readonly description?: string;
  readonly value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes it one target with one role and state. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      label={label}
      description={description}
      onPress={() => onChange(!value)}
      accessory={
        <View
          width={48}
          padding={3}
          alignItems={value ? 'flex-end' : 'flex-start'}
          borderRadius="$pill"
          borderWidth={1}
          borderColor={value ? '$gold' : '$goldBorder'}
          backgroundColor={value ? '$gold' : '$track'}
        >
          <View
            width={20}
            height={20}
            borderRadius="$pill"
            backgroundColor={value ? '$onGold' : '$muted'}
          />
        </View>
      }
    />
  );
}
