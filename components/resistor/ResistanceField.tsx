import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';

/** A field for `parseResistance`. It has the full keyboard, because `4k7` needs letters. */
export function ResistanceField(props: ComponentProps<typeof TextField>): ReactNode {
  return (
    <TextField
      placeholder="220, 4.7k or 4k7"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
      {...props}
    />
  );
}
