import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useFormActions } from '@/hooks/useFormActions';
import type { FieldName } from '@/models/calculator/fields';

import type { FieldGroupProps } from './FormField';

/** The errors of the `fields` in the row above. */
export function FieldErrors({
  form,
  errors,
  fields,
}: FieldGroupProps & { fields: readonly FieldName[] }): ReactNode {
  const { setText } = useFormActions(form.type);
  return errors
    .filter(({ field }) => fields.includes(field))
    .map(({ field, title, message, suggestion }) => (
      <FieldError
        key={field}
        title={title}
        message={suggestion ? `${message} ${suggestion.explanation}` : message}
      >
        {suggestion && (
          <Button
            title={suggestion.actionTitle}
            variant="secondary"
            size="pill"
            onPress={() => setText(suggestion.field, suggestion.text)}
          />
        )}
      </FieldError>
    ));
}
