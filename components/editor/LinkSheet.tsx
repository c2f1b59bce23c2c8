import type { EditorBridge } from '@10play/tentap-editor';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { TextField } from '@/components/ui/TextField';
import { createInsertionScript } from '@/hooks/editor/pageScripts';
import { getValidationMessage } from '@/hooks/getValidationMessage';
import { type LinkInput, linkInputSchema } from '@/models/linkInput';

interface LinkFormProps {
  bridge: EditorBridge;
  onClose: () => void;
}

function LinkForm({ bridge, onClose }: LinkFormProps): ReactNode {
  const { t } = useTranslation();
  const [{ activeLink, canSetLink: hasSelection }] = useState(bridge.getEditorState);
  const isInsertion = !activeLink && !hasSelection;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(linkInputSchema),
    defaultValues: { address: activeLink ?? '', text: '' },
  });

  function closeForm(): void {
    onClose();
    bridge.focus(null);
  }

  const submitForm = handleSubmit(({ address: href, text }: LinkInput) => {
    if (isInsertion) {
      bridge.injectJS(
        createInsertionScript({
          type: 'text',
          text: text || href,
          marks: [{ type: 'link', attrs: { href } }],
        }),
      );
    } else {
      bridge.setLink(href);
    }
    closeForm();
  });

  function removeLink(): void {
    bridge.setLink('');
    closeForm();
  }

  return (
    <>
      <SheetHeader title={t(activeLink ? 'editor.link.editTitle' : 'editor.link.addTitle')} />
      <SheetBody>
        <Controller
          control={control}
          name="address"
          render={({ field, fieldState }) => (
            <TextField
              label={t('editor.link.address')}
              placeholder={t('editor.link.addressPlaceholder')}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={() => submitForm()}
              errorMessage={getValidationMessage(fieldState.error)}
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              inputMode="url"
              enterKeyHint="done"
            />
          )}
        />
        {isInsertion && (
          <Controller
            control={control}
            name="text"
            render={({ field }) => (
              <TextField
                isOptional
                label={t('editor.link.text')}
                value={field.value}
                onChangeText={field.onChange}
                onSubmitEditing={() => submitForm()}
                enterKeyHint="done"
              />
            )}
          />
        )}
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('editor.link.save')}
          disabled={formState.isSubmitSuccessful}
          onPress={() => submitForm()}
        />
        {activeLink ? (
          <Button variant="dangerText" label={t('editor.link.remove')} onPress={removeLink} />
        ) : null}
      </SheetFooter>
    </>
  );
}

export function LinkSheet({
  isOpen,
  ...formProps
}: LinkFormProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose}>
      <LinkForm {...formProps} />
    </Sheet>
  );
}
