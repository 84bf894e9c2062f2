import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';

type NoteChipProps = { note: string; onChange: (note: string) => void };

export function NoteChip({ note, onChange }: NoteChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(note ? 'work.runner.editNote' : 'work.runner.addNote');

  return (
    <>
      <Chip icon="edit" label={label} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <NoteField note={note} onChange={onChange} />
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

function NoteField({ note, onChange }: NoteChipProps) {
  const { t } = useTranslation();
  // Props reach a sheet's content one render late, which would move the cursor while typing.
  const [text, setText] = useState(note);
  const changeText = (newText: string) => {
    setText(newText);
    onChange(newText);
  };
  return (
    <TextField
      kind="multiline"
      label={t('work.runner.note')}
      maxLength={2000}
      value={text}
      onChange={changeText}
    />
  );
}
