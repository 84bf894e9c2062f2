import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, getFieldBoxClass, type FieldLabels } from './field';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

type PickerFieldProps = FieldLabels & {
  /** Describes the current value; empty shows `placeholder`. */
  summary: string | null | undefined;
  placeholder?: string;
  leading?: ReactNode;
  children: (closeSheet: () => void) => ReactNode;
};

/** A field whose value is chosen in a bottom sheet. */
export function PickerField({
  summary,
  placeholder,
  leading,
  children,
  ...labels
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const text = summary || (placeholder ?? t('common.choose'));

  return (
    <Field {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        className={`${getFieldBoxClass({ hasError: Boolean(labels.error) })} py-2 pe-4`}
      >
        {leading}
        <Text color={summary ? 'foreground' : 'muted'} className="flex-1">
          {text}
        </Text>
        <Icon name="down" size={20} color="muted" />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={closeSheet} title={labels.label}>
        {children(closeSheet)}
      </Sheet>
    </Field>
  );
}
