import { zodResolver } from '@hookform/resolvers/zod';
import type { Collection } from '@keva/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/lib/account';
import { nameSchemaBeside } from '@/lib/store/collections';

interface Props {
  /** The collection to rename. Without one, the name is for a new collection. */
  collection?: Collection;
  onName: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({ collection, onName, onClose }: Props): ReactNode {
  const { store } = useAccount();
  const form = useForm({
    defaultValues: { name: collection?.name ?? '' },
    // Reads the collections as it checks, so a second tap on the closing sheet finds its name taken.
    resolver: (...input) => {
      const others = store.getState().data.collections.filter(({ id }) => id !== collection?.id);
      return zodResolver(z.object({ name: nameSchemaBeside(others) }))(...input);
    },
  });

  const submit = form.handleSubmit(({ name }) => {
    Keyboard.dismiss();
    onName(name);
    onClose();
  });

  return (
    <Sheet title={collection ? 'Rename collection' : 'New collection'} onClose={onClose}>
      <TextField
        inSheet
        control={form.control}
        name="name"
        label="Name"
        placeholder="For the Shabbat table"
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => submit()}
      />
      <Button label={collection ? 'Save name' : 'Create'} onPress={submit} />
    </Sheet>
  );
}
